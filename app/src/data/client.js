import { ApiError, routes, splitArgs } from '@lanterne/shared/api';
import axios from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';
import { t } from '../i18n/index.js';

const TIMEOUT_MS = 15_000;
const FILE_TIMEOUT_MS = 180_000;
const IDEMPOTENT_METHODS = ['GET', 'PUT', 'PATCH'];

const noConnection = () => new ApiError(0, 'OFFLINE', t('common.errors.offline'));

function toRequest(route, args) {
  const { path, query, body } = splitArgs(route, args);
  const request = {
    method: route.method,
    url: path,
    params: query,
    data: body,
    responseType: 'text',
  };
  const asFile = {
    headers: { 'Content-Type': 'application/octet-stream' },
    timeout: FILE_TIMEOUT_MS,
  };
  return route.file ? { ...request, ...asFile } : request;
}

/** What a captive portal or a proxy says in the server's place is no answer from the server. */
function readJson(text) {
  try {
    return JSON.parse(text) ?? {};
  } catch {
    throw noConnection();
  }
}

function toRefusal({ status, data }) {
  const { code, message, ...details } = readJson(data);
  const isOurs = typeof code === 'string' && typeof message === 'string';
  return isOurs ? new ApiError(status, code, message, details) : noConnection();
}

/**
 * `call(name, args)` calls a route of the contract. `args` holds the path's ids, and beside them
 * the body's fields, or a file's `bytes`. It rejects with an ApiError, whose code is OFFLINE when
 * the server gave no answer.
 *
 * Only screens pass `retries`: they wait on a timer, which Android freezes in the background.
 */
export function createClient({ devices, clock, session }) {
  const { serverUrl, adapter } = devices.network;
  const http = axios.create({ baseURL: serverUrl, adapter, timeout: TIMEOUT_MS });
  axiosRetry(http, {
    retryDelay: attempt => exponentialDelay(attempt, undefined, 200),
    retryCondition: error => !error.response || error.response.status >= 500,
    shouldResetTimeout: true,
  });

  async function call(name, args = {}, { retries = 0 } = {}) {
    const route = routes[name];
    const request = toRequest(route, args);
    const token = session.get()?.token;
    const isIdempotent = route.isRepeatable || IDEMPOTENT_METHODS.includes(route.method);
    const askedAt = devices.clock.now();

    const response = await http({
      ...request,
      headers: { ...request.headers, Authorization: token && `Bearer ${token}` },
      'axios-retry': { retries: isIdempotent ? retries : 0 },
    }).catch(error => {
      throw error.response ? toRefusal(error.response) : noConnection();
    });

    if (route.text) return response.data;
    if (!route.reply && response.status === 204) return null;
    const reply = route.reply?.safeParse(readJson(response.data));
    if (!reply?.success) throw noConnection();
    if (reply.data.serverTime) clock.correct(reply.data.serverTime, askedAt);
    return reply.data;
  }

  return { call };
}
