/**
 * For a query whose argument changes with the record that it follows. Its `currentData` is then
 * the last reply about `id`, so the screen stays filled while the next one is on its way.
 */
export const keepWhileRenewed = (query, id) => ({
  ...query,
  currentData: id && query.data?.id === id ? query.data : undefined,
});
