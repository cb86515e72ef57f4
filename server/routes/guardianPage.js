import { renderGuardianPage } from '../pages/guardian/render.js';
import { answerByLink, openLink } from '../services/guardianPage.js';

const STATUSES = { unknown: 404, replaced: 410, expired: 410, adult: 410, unavailable: 503 };

function show(res, visit) {
  res.status(visit.problems ? 400 : (STATUSES[visit.page] ?? 200));
  return renderGuardianPage(visit.page, visit);
}

/** A guardian who tried to withdraw must not be left with an API error to interpret. */
const apologize = ctx => error => {
  ctx.log.error({ err: error }, "A guardian's page failed");
  return { page: 'unavailable' };
};

export const guardianPageHandlers = {
  showGuardianPage: async (ctx, { token, res }) =>
    show(res, await openLink(ctx, token).catch(apologize(ctx))),

  async answerGuardianPage(ctx, { token, body, res }) {
    const failedVisit = await answerByLink(ctx, token, body).catch(apologize(ctx));
    if (failedVisit) return show(res, failedVisit);
    // Back to the same address, so that reloading the page never sends the answer again.
    res.status(303).location(`./${token}`);
    return '';
  },
};
