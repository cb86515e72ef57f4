import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { useRuntime } from '../../../data/runtimeHooks.js';
import { t } from '../../../i18n/index.js';
import { space } from '../../../theme/index.js';
import { isLastStep } from '../../../tracking/duty/assignment.js';

// Arrived takes the place of Accept, and a double tap must not say that help has arrived.
const REST_MS = 700;

const STEPS = {
  new: { main: 'acceptAlert', others: ['declineAlert'] },
  on_the_way: { main: 'markArrived', others: ['declineAlert', 'markNotFound'] },
  on_scene: { main: 'resolveAlert', others: ['markNotFound'] },
};

/** A step that ends the assignment goes to `onStep`, to be confirmed. */
export function StepButtons({ assignment, onStep }) {
  const { duty, devices } = useRuntime();
  const [isResting, setIsResting] = useState(false);
  const { main, others } = STEPS[assignment.stage];

  useEffect(() => {
    if (!isResting) return undefined;
    const timer = setTimeout(() => setIsResting(false), REST_MS);
    return () => clearTimeout(timer);
  }, [isResting]);

  function take(route) {
    setIsResting(true);
    devices.haptics.confirm();
    duty.takeStep(route, assignment);
  }

  const propsOf = route => ({
    label: t(`inbox.steps.${route}.label`),
    onPress: () => (isLastStep({ route }) ? onStep({ route, assignment }) : take(route)),
  });

  return (
    <>
      <Button isLarge kind="action" disabled={isResting} {...propsOf(main)} />
      <View style={styles.others}>
        {others.map(route => (
          <Button key={route} style={styles.other} {...propsOf(route)} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  others: { flexDirection: 'row', gap: space.sm },
  other: { flex: 1, paddingHorizontal: space.sm },
});
