import { StyleSheet, View } from 'react-native';
import { Tappable } from '../../../../components/Tappable.jsx';
import { Text } from '../../../../components/Text.jsx';
import { joinFacts } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';
import { colors, corners, sizes, space, stateColors } from '../../../../theme/index.js';
import { STEPS, useStep } from '../useStep.js';

/** HQ's header: the event's name beside a tab for each step. */
export function StepTabs({ event, unsavedSteps }) {
  const { step, openStep } = useStep();

  return (
    <View style={styles.header}>
      <View style={styles.words}>
        <Text variant="label" color="muted">
          {joinFacts(t('common.sections.Setup'), t(`common.eventStatus.${event.status}`))}
        </Text>
        <Text role="heading" variant="title" numberOfLines={1}>
          {event.name}
        </Text>
      </View>
      <View role="tablist" style={styles.tabs}>
        {STEPS.map(name => (
          <Tappable
            key={name}
            role="tab"
            aria-selected={name === step}
            onPress={() => openStep(name)}
            style={[styles.tab, name === step && styles.current]}
          >
            <Text variant="smallStrong" color={name === step ? 'inverse' : 'muted'}>
              {t(`setup.steps.${name}`)}
            </Text>
            {unsavedSteps.includes(name) && (
              <View role="img" aria-label={t('setup.unsaved')} style={styles.dot} />
            )}
          </Tappable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxl,
    paddingHorizontal: space.section,
    paddingTop: space.xxl,
    paddingBottom: space.xl,
  },
  words: { flex: 1, gap: space.xs },
  tabs: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: corners.round,
    backgroundColor: colors.row,
  },
  tab: {
    minHeight: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    borderRadius: corners.round,
  },
  current: { backgroundColor: colors.ink },
  dot: {
    position: 'absolute',
    top: space.md,
    right: space.md,
    padding: space.xs,
    borderRadius: corners.round,
    backgroundColor: stateColors.finished,
  },
});
