import { routes } from '@lanterne/shared/api';
import { MAX_JSON_BYTES } from '@lanterne/shared/constants';
import compression from 'compression';
import { isPlainObject, omitBy } from 'es-toolkit';
import express from 'express';
import { forCrowd } from '../context.js';
import { invalid, tooLarge } from '../lib/refusals.js';
import { checkAccess } from '../middleware/access.js';
import { limitSignIns } from '../middleware/signInLimits.js';

const CROWD_ROUTES = ['signInParticipant', 'giveConsent', 'getRide', 'reportPhone', 'uploadFixes'];

const anyType = () => true;

/** Express's own parsers refuse a body only once all of it has arrived. */
const readBody = (parser, limit) => [
  (req, _res, next) => next(req.get('Content-Length') > limit ? tooLarge(limit) : undefined),
  parser({ type: anyType, limit }),
];

function check(schema, value) {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  const problems = error.issues
    .slice(0, 20)
    .map(({ path, message }) => [path.join('.') || 'body', message]);
  throw invalid(Object.fromEntries(problems), problems[0].join(': '));
}

/** A null stands for a field left out, unless the field gives null a meaning of its own. */
function withoutSpareNulls({ shape }, body) {
  if (!isPlainObject(body)) return body;
  const isSpare = key => Object.hasOwn(shape, key) && !shape[key].safeParse(null).success;
  return omitBy(body, (value, key) => value === null && isSpare(key));
}

function bodyReaders(route) {
  if (route.file) return readBody(express.raw, route.file);
  if (!route.body) return [];
  const parser = route.form ? express.urlencoded : express.json;
  const checkBody = (req, _res, next) => {
    req.body = check(route.body, withoutSpareNulls(route.body, req.body ?? {}));
    next();
  };
  return [...readBody(parser, MAX_JSON_BYTES), checkBody];
}

const respond = (ctx, route, handler) => async (req, res) => {
  res.set('Cache-Control', 'no-store');
  const reply = await handler(ctx, {
    ...req.params,
    ...res.locals,
    body: route.file ? (req.body ?? Buffer.alloc(0)) : req.body,
    query: route.query && check(route.query, req.query),
    res,
  });
  if (route.text) res.type(route.text).send(reply);
  else if (route.reply) res.json(reply);
  else res.status(204).end();
};

/**
 * Serves each of `handlers` at the contract's route of the same name. A handler is called as
 * `(ctx, { id, eventId, session, body, query })`, once the caller and the input have been checked,
 * and returns the reply. `eventId` is the event of the record that `id` names.
 */
export function mountRoutes(app, serverCtx, handlers) {
  for (const [name, handler] of Object.entries(handlers)) {
    const route = routes[name];
    const ctx = CROWD_ROUTES.includes(name) ? forCrowd(serverCtx) : serverCtx;
    app[route.method.toLowerCase()](
      route.path,
      route.method === 'GET' ? [compression()] : [],
      route.roles ? [checkAccess(ctx, route)] : [],
      bodyReaders(route),
      respond(ctx, route, limitSignIns(name, handler)),
    );
  }
}
