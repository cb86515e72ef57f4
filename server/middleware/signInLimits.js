// Only failed sign-ins count. A whole field shares the venue's address, so the tight limits are
// for one target, and those for an address are far above what typos can reach.
import { ApiError } from '@lanterne/shared/api';
import { MINUTE_MS } from '@lanterne/shared/constants';
import { bibKey, codeKey } from '@lanterne/shared/rules';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';

const WINDOW_MIN = 5;

const limitFailures = (limit, targetOf = () => '') =>
  rateLimit({
    limit,
    windowMs: WINDOW_MIN * MINUTE_MS,
    skipSuccessfulRequests: true,
    requestWasSuccessful: (_req, res) => ![401, 404, 429].includes(res.statusCode),
    legacyHeaders: false,
    keyGenerator: req => `${ipKeyGenerator(req.ip ?? '')} ${targetOf(req.body)}`,
    handler: (_req, _res, next) =>
      next(
        new ApiError(
          429,
          'TOO_MANY_TRIES',
          `Too many tries. Wait ${WINDOW_MIN} minutes, then try again.`,
        ),
      ),
  });

/** The limits of each route, by its name. */
export const createSignInLimits = () => ({
  signInAdmin: [limitFailures(10, body => body.email.toLowerCase()), limitFailures(100)],
  signInParticipant: [
    limitFailures(10, body => `${codeKey(body.eventCode)} ${bibKey(body.bib)}`),
    limitFailures(5000),
  ],
  signInStaff: [limitFailures(100)],
});
