import { FlatList, StyleSheet, View } from 'react-native';
import { sizes, space } from '../../theme/index.js';
import { Screen } from '../Screen.jsx';
import { useIsWide } from '../useIsWide.js';
import { sortRows } from './sorting.js';
import { Table } from './Table.jsx';

/** The ground for a ListPage, and for its loading and empty states. */
export function ListScreen({ children }) {
  return (
    <Screen isFixed maxWidth={sizes.sectionWidth} style={useIsWide() ? styles.wide : styles.narrow}>
      {children}
    </Screen>
  );
}

/**
 * A long list under its children. At HQ it is a Table, with `aside` beside it. On a phone it is
 * rows made by `drawRow`, and the children scroll away with them.
 */
export function ListPage({ rows, drawRow, empty, aside, footer, children, ...table }) {
  if (useIsWide()) {
    return (
      <>
        {children}
        <View style={styles.beside}>
          {rows.length > 0 ? (
            <Table {...table} rows={sortRows(rows, table.columns, table.filters.sort)} />
          ) : (
            empty
          )}
          {aside}
        </View>
      </>
    );
  }

  return (
    <>
      <FlatList
        data={rows}
        renderItem={({ item }) => <View style={styles.row}>{drawRow(item)}</View>}
        ListHeaderComponent={<View style={styles.header}>{children}</View>}
        ListEmptyComponent={empty}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
      {footer && <View style={styles.footer}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  wide: { gap: space.md, paddingTop: space.xl, paddingBottom: 0 },
  narrow: { gap: 0, padding: 0 },
  beside: { flex: 1, flexDirection: 'row', gap: space.xxl },
  list: { flexGrow: 1, padding: space.xl },
  header: { gap: space.md, marginBottom: space.md },
  row: { paddingBottom: space.sm },
  footer: { paddingHorizontal: space.xl, paddingVertical: space.sm },
});
