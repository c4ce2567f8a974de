import { buildEnvironment } from '../../dev/launcher/commands';

const BASE_PORT = Number(process.env.E2E_BASE_PORT ?? 18000);
const DATABASE_NAME = `rolelane_e2e_${BASE_PORT}`;

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
databaseUrl.pathname = DATABASE_NAME;

export const OUTPUT_DIRECTORY = `test-results/e2e-${BASE_PORT}`;

/** The ports, database and Redis keys of the test stack, separate from those of `npm run dev`. */
export const environment = {
  ...buildEnvironment('127.0.0.1', {
    api: BASE_PORT,
    employerSite: BASE_PORT + 1,
    embeddedForm: BASE_PORT + 2,
    preview: BASE_PORT + 5,
    website: BASE_PORT + 6,
  }),
  DATABASE_URL: databaseUrl.href,
  REDIS_KEY_PREFIX: `${DATABASE_NAME}:`,
  EMPLOYER_HOST_INTERVAL_SECONDS: '0',
};
