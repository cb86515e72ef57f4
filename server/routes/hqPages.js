import path from 'node:path';
import compression from 'compression';
import express from 'express';

const root = path.join(import.meta.dirname, '../../app/web/dist');

/** HQ's built files. Any other address under /hq is one of its screens. */
export const hqPages = express
  .Router()
  .get('/', (_req, res) => res.redirect('/hq/'))
  .use(
    '/hq/assets',
    compression(),
    express.static(path.join(root, 'assets'), {
      immutable: true,
      maxAge: '1y',
      fallthrough: false,
    }),
  )
  .get('/hq{/*screen}', (_req, res) => {
    res.sendFile('index.html', { root }, error => {
      if (error && !res.headersSent)
        res.status(404).type('text').send('HQ is not built yet. Run: npm run build');
    });
  });
