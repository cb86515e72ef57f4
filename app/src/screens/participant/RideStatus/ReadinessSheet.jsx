import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Bell from 'lucide-react-native/icons/bell';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Leaf from 'lucide-react-native/icons/leaf';
import MapPin from 'lucide-react-native/icons/map-pin';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { Row } from '../../../components/Row.jsx';
import { Sheet } from '../../../components/Sheet.jsx';
import { useAttempt } from '../../../components/useAttempt.js';
import { t } from '../../../i18n/index.js';
import { space, tones } from '../../../theme/index.js';
import { useRide } from '../shared/useRide.js';

const ICONS = {
  location: MapPin,
  notices: Bell,
  restriction: Smartphone,
  saver: Leaf,
  alarms: AlarmClock,
  charge: BatteryMedium,
  voice: Volume2,
};

export function summarizeReadiness(readiness) {
  const count = readiness.filter(({ isPassed }) => !isPassed).length;
  const isReady = count === 0;
  return { isReady, label: t(`ride.readiness.${isReady ? 'ready' : 'toFix'}`, { count }) };
}

/** What needs a tap comes first: the failures, then the voice, which only an ear can pass. */
function rankOf({ name, isPassed }) {
  if (!isPassed) return 0;
  return name === 'voice' ? 1 : 2;
}

function CheckRow({ name, isPassed, onPress }) {
  const check = t(`ride.readiness.${name}.title`);
  const action = t(`ride.readiness.${isPassed ? 'test' : 'fix'}`, { context: name });

  return (
    <Row
      icon={ICONS[name]}
      title={check}
      detail={t(`ride.readiness.${name}.${isPassed ? 'passed' : 'failed'}`)}
    >
      {isPassed && name !== 'voice' ? (
        <View accessible role="img" aria-label={t('ride.readiness.passed')}>
          <CircleCheck size={24} color={tones.light.good} />
        </View>
      ) : (
        <Button
          kind={isPassed ? 'soft' : 'strong'}
          label={action}
          aria-label={t('ride.readiness.fixLabel', { action, check })}
          onPress={onPress}
        />
      )}
    </Row>
  );
}

export function ReadinessSheet({ onClose }) {
  const { ride, status } = useRide();
  const { attempt, problem } = useAttempt();
  const checks = [...status.readiness].sort((a, b) => rankOf(a) - rankOf(b));

  return (
    <Sheet label={t('ride.readiness.label')} title={t('ride.readiness.title')} onClose={onClose}>
      <Notice text={problem} />
      <View style={styles.rows}>
        {checks.map(({ name, isPassed }) => (
          <CheckRow
            key={name}
            name={name}
            isPassed={isPassed}
            onPress={() => attempt(() => (isPassed ? ride.testVoice() : ride.mend(name)))}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.sm },
});
