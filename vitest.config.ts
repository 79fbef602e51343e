import { defineConfig, type ViteUserConfig } from 'vitest/config';

/** Chosen with `vitest run --mode <name>`; `test` is Vitest's default mode. */
const suites: Record<string, ViteUserConfig['test']> = {
  test: {
    include: ['{contract,server}/**/*.test.ts'],
    exclude: ['**/node_modules/**', '**/*.pg.test.ts'],
  },
  postgres: {
    include: ['server/**/*.test.ts'],
    globalSetup: 'server/test/postgres-setup.ts',
  },
  e2e: {
    include: ['e2e/**/*.test.ts'],
    exclude: ['e2e/**/*.package.test.ts'],
    testTimeout: 240_000,
    expect: { poll: { timeout: 20_000 } },
  },
  package: { include: ['e2e/**/*.package.test.ts'], testTimeout: 1_200_000 },
};

export default defineConfig(({ mode }) => ({
  test: {
    // Generous, so that a slow or busy machine fails no test.
    testTimeout: 60_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 10_000 } },
    maxWorkers: 2,
    ...suites[mode],
  },
}));
