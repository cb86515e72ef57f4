import { searchPeople } from '@lanterne/shared/rules';
import { standingLooks } from '../../../../components/looks.js';
import { useListFilters } from '../../../../components/table/useListFilters.js';
import { t } from '../../../../i18n/index.js';
import { statusFinder } from '../../shared/personStatus.js';
import { sortInto, TROUBLES } from '../categories.js';

/** The counts and rows of a board that puts everyone in one of its `categories`. */
export function useBoard({
  records: { event, participants, alerts },
  now,
  categories,
  categoryOf,
  detailOf,
}) {
  const filters = useListFilters(Object.keys(categories));
  const rosterStatusOf = statusFinder(alerts, now);
  const inGroup = participants.filter(filters.isInGroup);
  const sorted = sortInto(categories, inGroup, person => categoryOf(person, event, now));
  const shown = filters.show ? sorted[filters.show] : Object.values(sorted).flat();

  const tiles = Object.entries(sorted)
    .map(([value, people]) => ({
      value,
      label: t(`rollCall.categories.${value}`),
      count: people.length,
      dot: categories[value].color,
    }))
    .filter(
      ({ value, count }) =>
        count > 0 || value === filters.show || !categories[value].isHiddenWhenEmpty,
    );

  function statusOf(person) {
    const category = categoryOf(person, event, now);
    const { standing } = rosterStatusOf(person);
    const isInTrouble = category === 'on_course' && TROUBLES.includes(standing);
    return {
      ...(isInTrouble ? standingLooks[standing] : categories[category]),
      category,
      standing,
      label: t(isInTrouble ? `common.standing.${standing}` : `rollCall.categories.${category}`),
      detail: detailOf(person, { category, standing, now }),
    };
  }

  return {
    participants,
    filters,
    tiles,
    total: inGroup.length,
    rows: searchPeople(shown, filters.search),
    statusOf,
  };
}
