import { useState } from 'react';
import { Button } from '../../../../components/Button.jsx';
import { Confirm } from '../../../../components/Confirm.jsx';
import { Figure } from '../../../../components/Figure.jsx';
import { Notice } from '../../../../components/Notice.jsx';
import { useReplaceStaffCodeMutation } from '../../../../data/respondersApi.js';
import { t } from '../../../../i18n/index.js';
import { DarkCard } from '../DarkCard.jsx';
import { HandOn } from '../HandOn.jsx';
import { staffInvitation } from './staffInvitation.js';

export function StaffCode({ event, responder }) {
  const [replaceStaffCode] = useReplaceStaffCodeMutation();
  const [isAsking, setIsAsking] = useState(false);
  const { id, name, staffCode, alertId } = responder;

  const buttons = (
    <>
      <HandOn text={staffInvitation(event, responder)} />
      <Button label={t('setup.responders.replace.button')} onPress={() => setIsAsking(true)} />
    </>
  );
  return (
    <DarkCard buttons={buttons}>
      <Figure label={t('setup.responders.staffCode')} value={staffCode} />
      {isAsking && (
        <Confirm
          title={t('setup.responders.replace.title')}
          text={t('setup.responders.replace.text', { name })}
          confirmLabel={t('setup.responders.replace.confirm')}
          onConfirm={() => replaceStaffCode({ id }).unwrap()}
          onClose={() => setIsAsking(false)}
        >
          {alertId && <Notice color="warning" text={t('setup.responders.replace.assigned')} />}
        </Confirm>
      )}
    </DarkCard>
  );
}
