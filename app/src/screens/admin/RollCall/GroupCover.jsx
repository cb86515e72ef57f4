import { startBoardCategoryOf } from '@lanterne/shared/rules';
import { FlatList, StyleSheet, View } from 'react-native';
import { Tappable } from '../../../components/Tappable.jsx';
import { Text } from '../../../components/Text.jsx';
import { t } from '../../../i18n/index.js';
import { corners, sizes, space, stateColors, tabular } from '../../../theme/index.js';
import { isUncovered } from './categories.js';

function tallyGroups({ participants, event }, now) {
  const tallies = new Map();
  for (const person of participants) {
    const category = startBoardCategoryOf(person, event, now);
    if (!person.group || category === 'done') continue;
    const tally = tallies.get(person.group) ?? { id: person.group, covered: 0, total: 0 };
    tally.total += 1;
    if (!isUncovered(person, category)) tally.covered += 1;
    tallies.set(person.group, tally);
  }
  return [...tallies.keys()].sort().map(group => tallies.get(group));
}

/** How much of each group is covered. Pressing one narrows the board to it. */
export function GroupCover({ records, now, filters }) {
  const groups = tallyGroups(records, now);
  if (groups.length < 2) return null;

  function drawGroup({ item: { id: group, covered, total } }) {
    const isChosen = group === filters.group;
    return (
      <Tappable
        aria-label={t('rollCall.groups.covered', { group, covered, total })}
        aria-pressed={isChosen}
        onPress={() => filters.setGroup(isChosen ? null : group)}
        style={styles.group}
      >
        <View style={styles.words}>
          <Text
            variant="smallStrong"
            color={isChosen ? 'accent' : 'text'}
            numberOfLines={1}
            style={styles.name}
          >
            {group}
          </Text>
          <Text variant="small" color="muted" style={tabular}>
            {t('rollCall.groups.share', { covered, total })}
          </Text>
        </View>
        <View style={styles.track}>
          <View style={[styles.covered, { width: `${(100 * covered) / total}%` }]} />
        </View>
      </Tappable>
    );
  }

  return (
    <View style={styles.aside}>
      <Text variant="label" color="muted" style={styles.title}>
        {t('rollCall.groups.title')}
      </Text>
      <FlatList data={groups} renderItem={drawGroup} windowSize={3} />
    </View>
  );
}

const styles = StyleSheet.create({
  aside: { width: '16%', minWidth: 200 },
  title: { paddingVertical: 10 },
  group: { minHeight: sizes.touch, justifyContent: 'center', gap: space.xs, outlineOffset: -3 },
  words: { flexDirection: 'row', gap: space.sm },
  name: { flex: 1 },
  track: {
    overflow: 'hidden',
    borderRadius: corners.round,
    backgroundColor: stateColors.signalLost,
  },
  covered: { height: 6, backgroundColor: stateColors.tracking },
});
