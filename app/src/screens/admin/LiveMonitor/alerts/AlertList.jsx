import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { Row } from '../../../../components/Row.jsx';
import { t } from '../../../../i18n/index.js';
import { space } from '../../../../theme/index.js';
import { isUnattendedHelp } from '../../EventWatch/alertRows.js';
import { isUntrackedChild } from '../../EventWatch/calls.js';
import { CONCERNS_LIST } from '../field.js';
import { useScene } from '../SceneProvider.jsx';
import { AlertRow } from './AlertRow.jsx';
import { ChildCard } from './ChildCard.jsx';
import { QuietList } from './QuietList.jsx';
import { SoundingShortcut } from './SoundingShortcut.jsx';

/** Unclosed alerts, oldest first. Calls for help with nobody sent stay above the part that scrolls. */
export function AlertList() {
  const { rows, people, selection } = useScene();
  const pinned = rows.filter(row => isUnattendedHelp(row.alerts[0]));
  const others = rows.filter(row => !pinned.includes(row));
  const children = people.filter(isUntrackedChild);

  const isSelected = row =>
    row === selection?.row || row.alerts.some(({ id }) => id === selection?.alert?.id);
  const drawRow = row => <AlertRow key={row.key} row={row} isSelected={isSelected(row)} />;

  return (
    <View role="region" aria-label={t('monitor.alerts.label')} style={styles.list}>
      {pinned.length > 0 && (
        <ScrollView style={styles.pinned} contentContainerStyle={styles.rows}>
          {pinned.map(drawRow)}
        </ScrollView>
      )}
      <FlatList
        data={others}
        initialNumToRender={24}
        renderItem={({ item }) => drawRow(item)}
        style={styles.list}
        contentContainerStyle={styles.rows}
        ListHeaderComponent={children.length > 0 ? <ChildCard people={children} /> : null}
        ListEmptyComponent={
          pinned.length === 0 ? (
            <Row
              icon={ShieldCheck}
              title={t('monitor.alerts.none')}
              detail={t('monitor.alerts.noneText')}
            />
          ) : null
        }
        ListFooterComponent={
          <>
            <QuietList list="untracked" people={people.filter(each => !isUntrackedChild(each))} />
            <QuietList list={CONCERNS_LIST} people={people} />
          </>
        }
      />
      <SoundingShortcut rows={[...pinned, ...others]} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  pinned: { flexGrow: 0, flexShrink: 0, minHeight: 116, maxHeight: '60%' },
  // The padding leaves room for the ring around a focused row.
  rows: { gap: space.sm, padding: space.xs },
});
