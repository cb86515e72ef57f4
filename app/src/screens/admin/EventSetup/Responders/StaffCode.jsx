import { ConfirmButton } from '../../../../components/ConfirmButton.jsx';
import { DarkCard } from '../../../../components/DarkCard.jsx';
import { Figure } from '../../../../components/Figure.jsx';
import { Notice } from '../../../../components/Notice.jsx';
import { useReplaceStaffCodeMutation } from '../../../../data/respondersApi.js';
import { t } from '../../../../i18n/index.js';
import { HandOn } from '../HandOn.jsx';
import { staffInvitation } from './staffInvitation.js';

export function StaffCode({ event, responder }) {
  const [replaceStaffCode] = useReplaceStaffCodeMutation();
  const { id, name, staffCode, alertId } = responder;

  const buttons = (
    <>
      <HandOn text={staffInvitation(event, responder)} />
      <ConfirmButton
        label={t('setup.responders.replace.button')}
        question={{
          title: t('setup.responders.replace.title'),
          text: t('setup.responders.replace.text', { name }),
          confirmLabel: t('setup.responders.replace.confirm'),
        }}
        onConfirm={() => replaceStaffCode({ id }).unwrap()}
      >
        {alertId && <Notice color="warning" text={t('setup.responders.replace.assigned')} />}
      </ConfirmButton>
    </>
  );
  return (
    <DarkCard buttons={buttons}>
      <Figure label={t('setup.responders.staffCode')} value={staffCode} />
    </DarkCard>
  );
}
