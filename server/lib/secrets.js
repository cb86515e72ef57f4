import { createHash, randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

// Nothing that can be taken for something else: no 0 or O, 1, I or L, 2 or Z, 5 or S, 8 or B.
const CODE_LETTERS = 'ACDEFHJKMNPQRTUWXY34679';
const SCRYPT_COST = 2 ** 15;

export const randomCode = length =>
  Array.from({ length }, () => CODE_LETTERS[randomInt(CODE_LETTERS.length)]).join('');

export const randomToken = () => randomBytes(32).toString('base64url');

export const hashToken = token => createHash('sha256').update(token).digest('base64url');

const derive = (password, salt, cost) =>
  promisify(scrypt)(password.normalize('NFC'), salt, 32, {
    cost,
    parallelization: 3,
    maxmem: 2 ** 28,
  });

/** The cost is stored with the hash, so that a later release can raise it. */
export async function hashPassword(password) {
  const salt = randomToken();
  const key = await derive(password, salt, SCRYPT_COST);
  return ['scrypt', SCRYPT_COST, salt, key.toString('base64url')].join(':');
}

export async function isPassword(password, hash) {
  const [, cost, salt, key] = hash.split(':');
  return timingSafeEqual(await derive(password, salt, Number(cost)), Buffer.from(key, 'base64url'));
}
