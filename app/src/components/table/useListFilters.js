import { useNavigation, useRoute } from '@react-navigation/native';

/**
 * The filters of a list of people. They live in the screen's address, so they survive a reload and
 * Back. `show` is one of `kinds`, or null for everyone. `key` changes whenever any of them does.
 */
export function useListFilters(kinds) {
  const navigation = useNavigation();
  const { search = '', group = null, show, sort } = useRoute().params ?? {};
  const setter = name => value => navigation.setParams({ [name]: value || undefined });

  return {
    search,
    group,
    show: kinds.includes(show) ? show : null,
    sort,
    key: JSON.stringify([search, group, show, sort]),
    setSearch: setter('search'),
    setGroup: setter('group'),
    setShow: setter('show'),
    setSort: setter('sort'),
    clear: () => navigation.setParams({ search: undefined, group: undefined, show: undefined }),
    isInGroup: person => group === null || person.group === group,
  };
}
