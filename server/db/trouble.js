// SQLSTATE classes and codes for a database that is unreachable, overloaded, shutting down or
// asking for another try. pg reports a lost connection by message alone.
const DATABASE_TROUBLE = /^(08|28|40|53|55|57|58|3D|25P03|25006)/;
const CONNECTION_TROUBLE = /connection|timeout/i;

export function isDatabaseAway(error) {
  // A host with several addresses, as localhost has, fails once for each.
  if (error instanceof AggregateError) return error.errors.some(isDatabaseAway);
  if ('syscall' in error) return true;
  return error.code ? DATABASE_TROUBLE.test(error.code) : CONNECTION_TROUBLE.test(error.message);
}
