/** Logs the route's pattern and never the address asked for, which can hold a token. */
export const logRequests = log => (req, res, next) => {
  const startedAt = performance.now();
  res.on('finish', () => {
    const entry = {
      method: req.method,
      route: req.route?.path,
      status: res.statusCode,
      ms: Math.round(performance.now() - startedAt),
    };
    log[res.statusCode >= 400 ? 'info' : 'debug'](entry, 'Request');
  });
  next();
};
