import { routes } from '@lanterne/shared/api';
import { z } from 'zod';
import { NoteSheet } from '../../../../components/form/NoteSheet.jsx';
import { OUTCOME_CHOICE } from '../../../../components/form/outcomeChoice.js';
import { useAlertStepMutation } from '../../../../data/alertsApi.js';
import { formatPerson } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';

function radioStepsOf({ status, acceptedAt }) {
  if (status === 'on_scene') return ['markNotFound'];
  const steps = ['markArrived', 'declineAlert', 'markNotFound'];
  return acceptedAt ? steps : ['acceptAlert', ...steps];
}

function radioForm(alert) {
  const steps = radioStepsOf(alert);
  const options = steps.map(value => ({ value, label: t(`alert.steps.radio.${value}`) }));
  return {
    schema: routes.acceptAlert.body.extend({ step: z.enum(steps, t('alert.steps.radio.missing')) }),
    choice: { name: 'step', label: t('alert.steps.radio.choice'), options },
  };
}

function formOf(step, alert) {
  if (step === 'radio') return radioForm(alert);
  const schema = routes[step].body;
  // An alert that has sounded again since may have become a call for help.
  if (step === 'markFalseAlarm')
    return { schema, kind: 'strong', defaultValues: { soundedAt: alert.soundedAt } };
  if (step === 'standDownAlert') return { schema, kind: 'strong' };
  return { schema, choice: OUTCOME_CHOICE };
}

/** `step` names a route, or is `radio`, whose form chooses among the responder's own steps. */
export function StepSheet({ step, alert, onClose }) {
  const [takeStep] = useAlertStepMutation();
  return (
    <NoteSheet
      label={formatPerson(alert.participant)}
      action={t(`alert.steps.${step}.action`)}
      text={t(`alert.steps.${step}.text`, { name: alert.assigneeName })}
      onSubmit={values => takeStep({ step, alert, ...values }).unwrap()}
      onClose={onClose}
      {...formOf(step, alert)}
    />
  );
}
