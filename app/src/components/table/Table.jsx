import { useEffect, useRef, useState } from 'react';
import { FlatList, Pressable, StyleSheet, View } from 'react-native';
import { colors, corners, space, tones } from '../../theme/index.js';
import { cellStyleOf, TableHead } from './TableHead.jsx';

const ROW_HEIGHT = 56;
const ROW_PITCH = ROW_HEIGHT + space.xs;

const layoutOfRow = (_rows, index) => ({ length: ROW_PITCH, offset: ROW_PITCH * index, index });

/**
 * HQ's table, which draws only the rows in sight. A column is `{ key, title, draw(row) }` with a
 * `width` or a `flex`, and a `sortBy(row)` if it can be sorted. A cell has room for two lines,
 * unless `hasTallRows`. `onOpen` serves the mouse, so give the keyboard a button in some cell.
 */
export function Table({ label, columns, rows, barOf, hasTallRows, filters, onOpen }) {
  // A scroll bar takes some of the rows' width, and the titles must stay over their columns.
  const [width, setWidth] = useState();
  const list = useRef(null);

  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [filters.key]);

  const drawRow = ({ item: row, index }) => (
    <Pressable
      role="row"
      aria-rowindex={index + 2}
      accessible={false}
      tabIndex={-1}
      onPress={() => onOpen(row)}
      style={({ hovered, pressed }) => [
        styles.row,
        hasTallRows ? styles.tall : styles.even,
        (hovered || pressed) && styles.pointedAt,
      ]}
    >
      <View style={[styles.bar, { backgroundColor: barOf(row) }]} />
      {columns.map(column => (
        <View key={column.key} role="cell" style={cellStyleOf(column)}>
          {column.draw(row)}
        </View>
      ))}
    </Pressable>
  );

  return (
    <View role="table" aria-label={label} aria-rowcount={rows.length + 1} style={styles.table}>
      <TableHead
        columns={columns}
        sort={filters.sort}
        onSort={filters.setSort}
        style={[styles.head, { width }]}
      />
      <FlatList
        ref={list}
        role="rowgroup"
        data={rows}
        renderItem={drawRow}
        getItemLayout={hasTallRows ? undefined : layoutOfRow}
        initialNumToRender={14}
        windowSize={3}
        onContentSizeChange={contentWidth => setWidth(contentWidth)}
      />
    </View>
  );
}

const across = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.md,
  paddingLeft: space.xxl + space.xs,
  paddingRight: space.sm,
};

const styles = StyleSheet.create({
  table: { flex: 1 },
  head: across,
  row: {
    ...across,
    marginBottom: space.xs,
    borderRadius: corners.row,
    backgroundColor: colors.row,
  },
  even: { height: ROW_HEIGHT },
  tall: { paddingVertical: space.sm },
  pointedAt: { backgroundColor: tones.light.raised },
  bar: {
    position: 'absolute',
    top: space.md,
    bottom: space.md,
    left: space.md,
    width: 5,
    borderRadius: corners.round,
  },
});
