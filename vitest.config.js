import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,server,dev}/**/*.test.js', 'e2e/server/**/*.test.js'],
    // Each worker's server holds connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
