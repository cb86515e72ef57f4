import dotenv from 'dotenv';
import { z } from 'zod';

const DATABASE_HINT = "must be PostgreSQL's address, like postgres://user:password@host/lanterne";

const settings = z.object({
  DATABASE_URL: z.string(DATABASE_HINT).regex(/^postgres(ql)?:\/\//, DATABASE_HINT),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  TRUSTED_PROXIES: z.coerce.number().int().min(0).default(0),
  MAP_TILE_URL: z
    .string()
    .regex(/^https?:\/\/.+\{z\}/, 'must be an address with {z}, {x} and {y} in it')
    .optional(),
  MAP_ATTRIBUTION: z.string().optional(),
  SENTRY_DSN: z.url().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** The environment, with whatever a `.env` file adds to it. */
export function loadEnvironment() {
  dotenv.config({ quiet: true });
  return process.env;
}

export function readConfig(environment) {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = settings.safeParse(Object.fromEntries(given));
  if (error)
    throw new Error(error.issues.map(({ path, message }) => `${path}: ${message}`).join('\n'));

  return {
    databaseUrl: data.DATABASE_URL,
    host: data.HOST,
    port: data.PORT,
    trustedProxies: data.TRUSTED_PROXIES,
    mapTileUrl: data.MAP_TILE_URL ?? null,
    mapAttribution: data.MAP_ATTRIBUTION ?? null,
    sentryDsn: data.SENTRY_DSN ?? null,
    logLevel: data.LOG_LEVEL,
  };
}
