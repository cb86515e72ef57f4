import { nextSort, sortRows } from './sorting.js';

const column = { key: 'bib', sortBy: bib => bib };
const bibs = ['A10', '', 'A9', '12'];

it('sorts the numbers inside text by their value', () => {
  expect(sortRows(bibs, [column], 'bib')).toEqual(['12', 'A9', 'A10', '']);
});

it('keeps blanks last in the reverse order', () => {
  expect(sortRows(bibs, [column], '-bib')).toEqual(['A10', 'A9', '12', '']);
});

it('leaves the order alone when the address names no column', () => {
  expect(sortRows(bibs, [column], 'shoe')).toEqual(bibs);
});

it("comes back to the list's own order on the third press", () => {
  expect([null, 'bib', '-bib'].map(sort => nextSort(column, sort))).toEqual(['bib', '-bib', null]);
});
