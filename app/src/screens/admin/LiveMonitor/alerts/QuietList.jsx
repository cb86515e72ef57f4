import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/Button.jsx';
import { Text } from '../../../../components/Text.jsx';
import { formatCount, joinFacts } from '../../../../i18n/format.js';
import { t } from '../../../../i18n/index.js';
import { space } from '../../../../theme/index.js';
import { useOpen } from '../../EventWatch/useOpen.js';
import { peopleIn } from '../field.js';
import { PersonLine } from '../PersonLine.jsx';
import { nameList } from '../words.js';

const MOST_SHOWN = 6;

/** The first few of a list that raises no alert. */
export function QuietList({ list, people }) {
  const open = useOpen();
  const listed = peopleIn(people, list);
  const total = formatCount(listed.length);
  if (listed.length === 0) return null;

  return (
    <View>
      <Text role="heading" aria-level={3} variant="label" color="muted" style={styles.title}>
        {joinFacts(nameList(list), total)}
      </Text>
      {listed.slice(0, MOST_SHOWN).map(person => (
        <PersonLine key={person.id} person={person} onPress={open.participant} />
      ))}
      {listed.length > MOST_SHOWN && (
        <Button
          kind="plain"
          label={t('monitor.showAll', { total })}
          onPress={() => open.list(list)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: space.lg, paddingBottom: space.xs, paddingHorizontal: space.sm },
});
