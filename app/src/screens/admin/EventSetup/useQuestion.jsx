import { useState } from 'react';
import { Confirm } from '../../../components/Confirm.jsx';
import { t } from '../../../i18n/index.js';

/**
 * A Confirm to wait for in the middle of some work. `ask(props)` resolves to whether the person
 * agreed, and `question` is the element to draw. `askIfLive` agrees unasked unless the event is live.
 */
export function useQuestion() {
  const [open, setOpen] = useState(null);
  const ask = props => new Promise(answer => setOpen({ props, answer }));

  function handleClose() {
    open.answer(false);
    setOpen(null);
  }

  return {
    ask,
    askIfLive: async (event, props) =>
      event.status !== 'live' || ask({ label: t('setup.eventIs.live'), ...props }),
    question: open && (
      <Confirm {...open.props} onConfirm={() => open.answer(true)} onClose={handleClose} />
    ),
  };
}
