import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '../../../components/useIsWide.js';
import { t } from '../../../i18n/index.js';
import { ChecklistStep } from './Checklist/ChecklistStep.jsx';
import { CourseStep } from './Course/CourseStep.jsx';
import { DetailsStep } from './Details/DetailsStep.jsx';
import { StepTabs } from './frame/StepTabs.jsx';
import { PlacesStep } from './Places/PlacesStep.jsx';
import { RespondersStep } from './Responders/RespondersStep.jsx';
import { SmsStep } from './Sms/SmsStep.jsx';
import { UnsavedContext } from './unsaved.js';
import { useQuestion } from './useQuestion.jsx';
import { useStep } from './useStep.js';

const PAGES = {
  checklist: ChecklistStep,
  details: DetailsStep,
  course: CourseStep,
  places: PlacesStep,
  responders: RespondersStep,
  sms: SmsStep,
};

/** Shows the open step. One with unsaved changes waits out of sight, and leaving the event asks. */
export function Steps({ event, layout, isGone }) {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const { step } = useStep();
  const { ask, question } = useQuestion();
  const [unsavedSteps, setUnsavedSteps] = useState([]);

  usePreventRemove(!isGone && unsavedSteps.length > 0, async ({ data }) => {
    const isAgreed = await ask({
      title: t('common.discard.title'),
      text: t('setup.unsavedIn', { step: t(`setup.steps.${unsavedSteps[0]}`) }),
      confirmLabel: t('common.discard.confirm'),
    });
    if (isAgreed) navigation.dispatch(data.action);
  });

  return (
    <UnsavedContext value={setUnsavedSteps}>
      {isWide && <StepTabs event={event} unsavedSteps={unsavedSteps} />}
      {Object.entries(PAGES)
        .filter(([name]) => name === step || unsavedSteps.includes(name))
        .map(([name, Page]) => (
          <View key={name} style={name === step ? styles.shown : styles.hidden}>
            <Page event={event} layout={layout} isGone={isGone} unsavedSteps={unsavedSteps} />
          </View>
        ))}
      {question}
    </UnsavedContext>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: 'none' },
});
