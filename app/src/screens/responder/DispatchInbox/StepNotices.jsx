import Undo2 from 'lucide-react-native/icons/undo-2';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { ButtonRow } from '../../../components/ButtonRow.jsx';
import { CopyButton } from '../../../components/CopyButton.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { Text } from '../../../components/Text.jsx';
import { useRuntime } from '../../../data/runtimeHooks.js';
import { formatPerson } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { space } from '../../../theme/index.js';

const nameOutcome = outcome => outcome && t(`common.outcome.${outcome}`);

function nameStep({ route, outcome }) {
  const step = t(`inbox.steps.${route}.label`);
  return outcome ? t('inbox.steps.withOutcome', { step, outcome: nameOutcome(outcome) }) : step;
}

function TypedNote({ note }) {
  if (note === '') return null;
  return (
    <Text selectable variant="small" color="muted">
      {t('inbox.note', { note })}
    </Text>
  );
}

function Unsent({ steps, context }) {
  return (
    <Notice
      color="signal"
      icon={WifiOff}
      title={t('inbox.unsent.title', { steps: steps.map(nameStep).join(', ') })}
      text={t('inbox.unsent.text', { context, bib: steps.at(-1).participant.bib })}
    >
      {steps.map(({ id, note }) => (
        <TypedNote key={id} note={note} />
      ))}
    </Notice>
  );
}

function Connection({ status }) {
  const { unsentSteps: steps, signedOutBy, isOffline, isDutyUnsent, isOnDuty, assignment } = status;
  if (signedOutBy) return steps.length > 0 && <Unsent steps={steps} context="signedOut" />;
  // Over an assignment a chip says "Sending", so that the facts do not jump at every step.
  if (!isOffline) return steps.length > 0 && !assignment && <Unsent steps={steps} />;
  if (steps.length > 0) return <Unsent steps={steps} context="offline" />;

  const change = isOnDuty ? 'goingOn' : 'goingOff';
  return (
    <Notice
      color="signal"
      icon={WifiOff}
      text={t('inbox.offline.text', { context: isDutyUnsent ? change : undefined })}
    />
  );
}

function Refusal({ step }) {
  const { duty } = useRuntime();
  const { id, status, message, participant, note } = step;
  const person = formatPerson(participant);

  return (
    <Notice
      color="warning"
      title={t('inbox.refused.title', { step: nameStep(step) })}
      text={t('inbox.refused.text', { context: String(status), person, message })}
    >
      <TypedNote note={note} />
      <ButtonRow style={styles.buttons}>
        {note !== '' && <CopyButton isIconOnly text={note} label={t('inbox.refused.copy')} />}
        <Button label={t('inbox.refused.dismiss')} onPress={() => duty.dismissRefusal(id)} />
      </ButtonRow>
    </Notice>
  );
}

function Ending({ ending: { route, outcome, participant } }) {
  const person = formatPerson(participant);
  if (route) {
    const title = t(`inbox.steps.${route}.done`, { outcome: nameOutcome(outcome) });
    return <Notice color="good" title={title} text={person} />;
  }
  return (
    <Notice
      color="accent"
      icon={Undo2}
      title={t('inbox.stoodDown.title')}
      text={t('inbox.stoodDown.text', { person })}
    />
  );
}

/**
 * What HQ has yet to hear, and then what became of earlier steps and assignments. Children go
 * between the two, so that the past never pushes an assignment out of sight.
 */
export function StepNotices({ status, children }) {
  return (
    <>
      <Connection status={status} />
      {children}
      {status.refusals.map(step => (
        <Refusal key={step.id} step={step} />
      ))}
      {status.ending && <Ending ending={status.ending} />}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: space.xs },
});
