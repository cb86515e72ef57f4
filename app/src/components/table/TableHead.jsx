import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme/index.js';
import { Tappable } from '../Tappable.jsx';
import { Text } from '../Text.jsx';
import { directionOf, nextSort } from './sorting.js';

const ARROWS = { ascending: ArrowUp, descending: ArrowDown };

export const cellStyleOf = ({ width, flex }) => (width ? { width } : { flex });

function ColumnTitle({ column, sort, onSort }) {
  const direction = directionOf(column, sort);
  const Arrow = ARROWS[direction];
  const title = column.control ?? (
    <Text variant="label" color={direction ? 'text' : 'muted'} numberOfLines={1}>
      {column.title}
    </Text>
  );

  return (
    <View role="columnheader" aria-sort={direction} style={cellStyleOf(column)}>
      {column.sortBy ? (
        <Tappable
          hitSlop={space.sm}
          onPress={() => onSort(nextSort(column, sort))}
          style={styles.sorter}
        >
          {title}
          {Arrow && <Arrow size={14} color={colors.ink} />}
        </Tappable>
      ) : (
        title
      )}
    </View>
  );
}

/** The row of titles. A column's `control`, such as a checkbox, stands in for its title. */
export function TableHead({ columns, sort, onSort, style }) {
  return (
    <View role="row" style={[style, styles.head]}>
      {columns.map(column => (
        <ColumnTitle key={column.key} column={column} sort={sort} onSort={onSort} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { height: 36 },
  sorter: { height: 32, flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
