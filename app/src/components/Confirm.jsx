import { t } from '../i18n/index.js';
import { Button } from './Button.jsx';
import { Notice } from './Notice.jsx';
import { SheetFrame } from './SheetFrame.jsx';
import { Text } from './Text.jsx';
import { useAttempt } from './useAttempt.js';

/** Asks before a step. It closes once `onConfirm` succeeds, and shows why if it fails. */
export function Confirm({
  label,
  title,
  text,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  kind = 'strong',
  onConfirm,
  onClose,
  children,
}) {
  const { attempt, isBusy, problem } = useAttempt();

  async function handleConfirm() {
    if (await attempt(onConfirm)) onClose();
  }

  const footer = (
    <>
      <Notice text={problem} />
      <Button isLarge kind={kind} label={confirmLabel} isBusy={isBusy} onPress={handleConfirm} />
      <Button kind="plain" label={cancelLabel} onPress={onClose} />
    </>
  );
  return (
    <SheetFrame label={label} title={title} footer={footer} width={460} onClose={onClose}>
      {Boolean(text) && <Text color="muted">{text}</Text>}
      {children}
    </SheetFrame>
  );
}
