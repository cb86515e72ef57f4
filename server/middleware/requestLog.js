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
    // The server's own failures are logged with their error.
    const isRefusal = res.statusCode >= 400 && res.statusCode < 500;
    log[isRefusal ? 'info' : 'debug'](entry, 'Request');
  });
  next();
};
