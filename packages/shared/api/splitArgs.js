/**
 * A call's arguments are one object: the path's ids, and beside them the body's fields, or a
 * file's `bytes` and the query's fields. This sorts them into `{ path, query, body }`.
 */
export function splitArgs(route, args) {
  const rest = { ...args };
  const path = route.path.replace(/:(\w+)/g, (_match, name) => {
    delete rest[name];
    return encodeURIComponent(args[name]);
  });
  const { bytes, ...query } = rest;
  return route.body ? { path, query: {}, body: rest } : { path, query, body: bytes };
}
