import { ApiError } from '@lanterne/shared/api';
import { z } from 'zod';
import { notFound } from '../lib/refusals.js';
import { findEventIdFor } from '../services/access.js';
import { authenticate } from '../services/sessions.js';

const anId = z.guid().lowercase();

/** Lets through the route's roles, and only to a record that is theirs to see. */
export const checkAccess = (ctx, route) => async (req, res, next) => {
  const session = await authenticate(ctx, req.get('Authorization')?.replace(/^Bearer /i, ''));
  if (!route.roles.includes(session.role)) {
    throw new ApiError(403, 'FORBIDDEN', 'Your sign-in does not allow this.');
  }
  res.locals.session = session;

  if (req.params.id) {
    if (!Object.values(req.params).every(value => anId.safeParse(value).success)) throw notFound();
    const [, collection] = route.path.split('/');
    res.locals.eventId = await findEventIdFor(ctx, session, collection, req.params.id);
    if (!res.locals.eventId) throw notFound();
  }
  next();
};
