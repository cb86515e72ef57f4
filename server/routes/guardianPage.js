import { renderGuardianPage } from '../pages/guardian/render.js';
import { answerByLink, openLink } from '../services/guardianPage.js';

const STATUSES = { unknown: 404, replaced: 410, expired: 410, adult: 410 };

function show(res, visit) {
  res.status(visit.problems ? 400 : (STATUSES[visit.page] ?? 200));
  return renderGuardianPage(visit.page, visit);
}

export const guardianPageHandlers = {
  showGuardianPage: async (ctx, { token, res }) => show(res, await openLink(ctx, token)),

  async answerGuardianPage(ctx, { token, body, res }) {
    const failedVisit = await answerByLink(ctx, token, body);
    if (failedVisit) return show(res, failedVisit);
    // Back to the same address, so that reloading the page never sends the answer again.
    res.status(303).location(`./${token}`);
    return '';
  },
};
