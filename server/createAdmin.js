// npm run admin:create -- EMAIL: makes an administrator, or gives one a new password.
import { text } from 'node:stream/consumers';
import { read } from 'read';
import { z } from 'zod';
import { loadEnvironment, readConfig } from './config/index.js';
import { migrate } from './db/migrate.js';
import { createPool } from './db/pool.js';
import { saveAdmin } from './services/admins.js';

async function readPassword() {
  if (!process.stdin.isTTY) return (await text(process.stdin)).split(/\r?\n/)[0];
  const password = await read({ prompt: 'Password:', silent: true, replace: '*' });
  const again = await read({ prompt: 'Password again:', silent: true, replace: '*' });
  if (password !== again) throw new Error('The two passwords differ.');
  return password;
}

try {
  const [email] = process.argv.slice(2);
  if (!z.email({ pattern: z.regexes.html5Email }).safeParse(email).success)
    throw new Error('Usage: npm run admin:create -- EMAIL');
  const pool = createPool(readConfig(loadEnvironment()).databaseUrl);
  await migrate(pool);
  await saveAdmin(pool, { email, password: await readPassword() });
  await pool.end();
  console.log(`${email} can now sign in.`);
} catch (error) {
  console.error(error.message || error.code);
  process.exit(1);
}
