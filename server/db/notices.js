// Carries JSON between the processes that share a database, by PostgreSQL's LISTEN and NOTIFY.
import { connectApart } from './pool.js';

const CHANNEL = 'lanterne';
// A payload holds under 8,000 bytes, and a character takes up to four.
const PARTS = /.{1,1900}/gsu;

/** In a transaction, the notice leaves with the commit or not at all. Its parts arrive together. */
export function sendNotice(db, notice) {
  const payloads = JSON.stringify(notice)
    .match(PARTS)
    .map((part, index, parts) => `${parts.length - index - 1} ${part}`);
  return db.query('SELECT pg_notify($1, unnest($2::text[]))', [CHANNEL, payloads]);
}

/** Gives the listening connection, which the caller ends. */
export async function listenForNotices(pool, onNotice) {
  const client = await connectApart(pool);
  let text = '';
  client.on('notification', ({ payload }) => {
    text += payload.slice(payload.indexOf(' ') + 1);
    if (!payload.startsWith('0 ')) return;
    onNotice(JSON.parse(text));
    text = '';
  });
  try {
    await client.query(`LISTEN ${CHANNEL}`);
  } catch (error) {
    client.end();
    throw error;
  }
  return client;
}
