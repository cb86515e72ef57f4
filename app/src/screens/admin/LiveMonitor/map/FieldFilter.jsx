import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { GroupFilter } from '../../../../components/form/GroupFilter.jsx';
import { SearchField } from '../../../../components/form/SearchField.jsx';
import { Text } from '../../../../components/Text.jsx';
import { t } from '../../../../i18n/index.js';
import { colors, corners, lifts, space } from '../../../../theme/index.js';
import { useOpen } from '../../EventWatch/useOpen.js';
import { PersonLine } from '../PersonLine.jsx';
import { useScene } from '../SceneProvider.jsx';

const MOST_RESULTS = 6;

/** The search and the group filter, over the top of the map. Enter opens the first result. */
export function FieldFilter({ filter, matches, right, bottom, onChange }) {
  const { people } = useScene();
  const open = useOpen();
  const isSearching = filter.search.trim() !== '';

  function choose(person) {
    Keyboard.dismiss();
    onChange({ ...filter, search: '' });
    open.participant(person);
  }

  return (
    <View style={[styles.overlay, { right, bottom }]}>
      <View style={styles.controls}>
        <SearchField
          value={filter.search}
          submitBehavior="submit"
          onChange={search => onChange({ ...filter, search })}
          onSubmitEditing={() => isSearching && matches.length > 0 && choose(matches[0])}
          style={styles.search}
        />
        <GroupFilter
          participants={people}
          value={filter.group}
          onChange={group => onChange({ ...filter, group })}
          style={styles.group}
        />
      </View>
      {isSearching && (
        <ScrollView
          role="region"
          aria-label={t('monitor.search.results')}
          keyboardShouldPersistTaps="handled"
          style={styles.results}
          contentContainerStyle={styles.lines}
        >
          {matches.slice(0, MOST_RESULTS).map(person => (
            <PersonLine key={person.id} showsStanding person={person} onPress={choose} />
          ))}
          {matches.length === 0 && (
            <Text color="muted" style={styles.none}>
              {t('common.noMatch')}
            </Text>
          )}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    maxWidth: 440,
    gap: space.sm,
    padding: space.md,
    pointerEvents: 'box-none',
  },
  controls: { flexDirection: 'row', gap: space.sm },
  search: { flex: 1 },
  group: { maxWidth: '42%' },
  results: {
    flexGrow: 0,
    borderRadius: corners.sheet,
    backgroundColor: colors.panel,
    ...lifts.sheet,
  },
  lines: { padding: space.sm },
  none: { padding: space.md },
});
