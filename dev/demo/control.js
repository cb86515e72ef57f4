/** Middleware for the phone preview: it reads the demo's clock and events, and moves the clock on. */
export function demoControl(server, demo) {
  const answers = {
    '/demo/events': () =>
      demo.events.map(({ name, code, points, previewFromM, spareBibs, spareStaff }) => ({
        name,
        code,
        points,
        previewFromM,
        spareBibs,
        spareStaff,
      })),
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
