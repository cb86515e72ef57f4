import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/index.js';
import { space } from '../../theme/index.js';
import { Button } from '../Button.jsx';
import { EmptyState } from '../EmptyState.jsx';
import { GroupFilter } from '../form/GroupFilter.jsx';
import { SearchField } from '../form/SearchField.jsx';
import { useIsWide } from '../useIsWide.js';

/** Search and group, for `filters` from useListFilters. Children are tools for those listed. */
export function PeopleFilters({ participants, filters, children }) {
  const isWide = useIsWide();
  return (
    <View style={[styles.bar, isWide && styles.across]}>
      <View style={styles.fields}>
        <SearchField
          value={filters.search}
          onChange={filters.setSearch}
          style={isWide ? styles.roomy : styles.fill}
        />
        <GroupFilter
          participants={participants}
          value={filters.group}
          onChange={filters.setGroup}
          style={!isWide && styles.narrowGroup}
        />
      </View>
      {children}
    </View>
  );
}

export function NobodyMatches({ filters }) {
  return (
    <EmptyState icon={SearchX} title={t('common.filters.nobody')}>
      <Button label={t('common.filters.clear')} onPress={filters.clear} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.md },
  across: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  fields: { flexDirection: 'row', gap: space.sm },
  roomy: { width: 280 },
  fill: { flex: 1 },
  narrowGroup: { maxWidth: '45%' },
});
