import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { t } from '../../../i18n/index.js';
import { space } from '../../../theme/index.js';
import { Calls } from '../shared/Calls.jsx';
import { headlineOf } from '../shared/headline.js';
import { HelpButton } from '../shared/HelpButton.jsx';
import { MistakeConfirm } from '../shared/MistakeConfirm.jsx';
import { useRide } from '../shared/useRide.js';
import { warningOf } from '../shared/warnings.js';

function Stage({ status }) {
  if (!status.alert.isPressing) return <Notice color="accent" text={warningOf(status)} />;
  const { icon, textColor, title, text } = headlineOf(status);
  return (
    <>
      <Notice
        icon={icon}
        color={textColor}
        title={title}
        text={[text, warningOf(status)].join(' ')}
      />
      <Calls event={status.event} />
    </>
  );
}

/** "Need help" with its stage and calls, for a screen other than Ride Status. */
export function HelpPanel() {
  const { ride, status } = useRide();
  const [isRetracting, setIsRetracting] = useState(false);

  return (
    <View style={styles.panel}>
      {status.alert && <Stage status={status} />}
      {status.answer === 'ok' && <Button label={t('ride.ok')} onPress={ride.answerOk} />}
      {status.answer === 'mistake' && (
        <Button label={t('ride.mistake.label')} onPress={() => setIsRetracting(true)} />
      )}
      <HelpButton />
      {isRetracting && <MistakeConfirm onClose={() => setIsRetracting(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm },
});
