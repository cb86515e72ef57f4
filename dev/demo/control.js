import { pick } from 'es-toolkit';
import { ADMIN_LOGIN } from '../logins.js';

/** Middleware for the phone preview: what its controls read from the demo, and do to it. */
export function demoControl(server, demo, hqUrl) {
  const answers = {
    '/demo/hq': () => ({ url: hqUrl, ...ADMIN_LOGIN }),
    '/demo/put-trail-run-back': demo.putTrailRunBack,
    '/demo/events': () =>
      demo.events.map(event =>
        pick(event, ['name', 'code', 'endAt', 'points', 'previewFromM', 'spareBibs', 'spareStaff']),
      ),
    '/demo/clock': async (req, query) => {
      if (req.method === 'POST')
        await demo.advance(Math.max(0, Number(query.get('advanceMs')) || 0));
      return { aheadMs: server.now() - Date.now() };
    },
  };

  return (req, res, next) => {
    const { pathname, searchParams } = new URL(req.url, server.url);
    if (!answers[pathname]) return next();
    return Promise.resolve(answers[pathname](req, searchParams)).then(
      answer => res.end(JSON.stringify(answer)),
      next,
    );
  };
}
