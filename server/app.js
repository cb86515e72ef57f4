import express from 'express';
import { notFound } from './lib/refusals.js';
import { answerErrors } from './middleware/errors.js';
import { logRequests } from './middleware/requestLog.js';
import { securityHeaders } from './middleware/securityHeaders.js';
import { hqPages } from './routes/hqPages.js';
import { handlers } from './routes/index.js';
import { mountRoutes } from './routes/mount.js';

export function createApp(ctx) {
  const app = express();
  app.set('trust proxy', ctx.config.trustedProxies);
  app.set('etag', false);
  app.use(securityHeaders(ctx.config), logRequests(ctx.log));
  mountRoutes(app, ctx, handlers);
  app.use(hqPages);
  app.use((_req, _res, next) => next(notFound()));
  app.use(answerErrors(ctx.log));
  return app;
}
