import { routes } from '@lanterne/shared/api';
import { MAX_JSON_BYTES } from '@lanterne/shared/constants';
import compression from 'compression';
import express from 'express';
import { invalid } from '../lib/refusals.js';
import { checkAccess } from '../middleware/access.js';
import { createSignInLimits } from '../middleware/signInLimits.js';

const anyType = () => true;

function check(schema, value) {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  const problems = error.issues
    .slice(0, 20)
    .map(({ path, message }) => [path.join('.') || 'body', message]);
  throw invalid(Object.fromEntries(problems), problems[0].join(': '));
}

function bodyReaders(route) {
  if (route.file) return [express.raw({ type: anyType, limit: route.file })];
  if (!route.body) return [];
  const parser = route.form ? express.urlencoded : express.json;
  const checkBody = (req, _res, next) => {
    req.body = check(route.body, req.body ?? {});
    next();
  };
  return [parser({ type: anyType, limit: MAX_JSON_BYTES }), checkBody];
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
export function mountRoutes(app, ctx, handlers) {
  const limits = createSignInLimits();
  for (const [name, handler] of Object.entries(handlers)) {
    const route = routes[name];
    app[route.method.toLowerCase()](
      route.path,
      route.method === 'GET' ? [compression()] : [],
      route.roles ? [checkAccess(ctx, route)] : [],
      bodyReaders(route),
      limits[name] ?? [],
      respond(ctx, route, handler),
    );
  }
}
