import { ApiError, routes, splitArgs } from '@lanterne/shared/api';

/**
 * Calls the contract's routes by name, as one user. `args` is as for the app's client. `send` gives
 * `{ status, body }` whatever the answer; `call` gives the body, or throws the refusal.
 */
export function createApiCaller(serverUrl, token) {
  async function send(name, args = {}) {
    const route = routes[name];
    const { path, query, body } = splitArgs(route, args);
    const response = await fetch(`${serverUrl}${path}?${new URLSearchParams(query)}`, {
      method: route.method,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      body: route.body ? JSON.stringify(body) : body,
    });
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return { status: response.status, body: await (isJson ? response.json() : response.text()) };
  }

  async function call(name, args) {
    const { status, body } = await send(name, args);
    if (status >= 400) throw new ApiError(status, body.code, `${name}: ${body.message}`, body);
    routes[name].reply?.parse(body);
    return body;
  }

  return { token, send, call };
}
