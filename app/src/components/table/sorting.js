// A sort is a column's key, with a minus before it for the reverse order, so it fits in an address.

const { compare: compareText } = new Intl.Collator('en', { numeric: true });

const isBlank = value => value === null || value === '';
const compare = (a, b) => (typeof a === 'string' ? compareText(a, b) : a - b);

export function directionOf({ key }, sort) {
  if (sort === key) return 'ascending';
  return sort === `-${key}` ? 'descending' : undefined;
}

/** Each press on a title goes a step round: ascending, descending, the list's own order. */
export function nextSort({ key }, sort) {
  if (sort === key) return `-${key}`;
  return sort === `-${key}` ? null : key;
}

/** Blank cells come last in both directions. */
export function sortRows(rows, columns, sort) {
  const column = columns.find(each => each.sortBy && directionOf(each, sort));
  if (!column) return rows;
  const sign = sort === column.key ? 1 : -1;
  const blank = rows.filter(row => isBlank(column.sortBy(row)));
  return rows
    .filter(row => !isBlank(column.sortBy(row)))
    .sort((a, b) => sign * compare(column.sortBy(a), column.sortBy(b)))
    .concat(blank);
}
