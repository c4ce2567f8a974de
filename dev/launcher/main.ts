/** `npm run dev`: prepares the database, then runs every dev process until Ctrl-C. */
import { spawnSync } from 'node:child_process';

import concurrently from 'concurrently';
import waitOn from 'wait-on';

import testLogins from '../seed/test-logins.json';
import { buildEnvironment, COMMANDS } from './commands';
import { checkPortIsFree, checkPrerequisites } from './prerequisites';

const HOST = process.env.DEV_HOST ?? '127.0.0.1';
const PORTS = {
  api: 8000,
  employerSite: 8100,
  embeddedForm: 8101,
  preview: 5173,
  website: 5174,
  metro: 8081,
};
const KILL_TIMEOUT_MS = 5000;

const environment = buildEnvironment(HOST, PORTS);

const PROCESS_COMMANDS = {
  api: `${COMMANDS.api} --reload`,
  worker: COMMANDS.worker,
  employer: COMMANDS.employerSite,
  preview: 'vite --config dev/preview/vite.config.mts --logLevel warn',
  website: 'vite --config companion/website/vite.config.mts --logLevel warn',
  metro: `react-native start --host "$DEV_HOST" --port ${PORTS.metro} --no-interactive`,
};

const READY_MESSAGE = `
Rolelane is running. Ctrl-C stops every process.

  App preview    ${environment.PREVIEW_URL}
  Website        ${environment.WEBSITE_URL}
  API            ${environment.API_URL}
  Employer site  ${environment.EMPLOYER_SITE_URL}
  Metro          http://${HOST}:${PORTS.metro}
  Test logins    ${testLogins.freeEmail}, ${testLogins.premiumEmail} (password: ${testLogins.password})
`;

function runSetupCommand(command: string): void {
  const { status } = spawnSync(command, { shell: true, stdio: 'inherit' });
  if (status !== 0) {
    // The command has printed the cause.
    process.exit(status ?? 1);
  }
}

async function printAddressesWhenReady(): Promise<void> {
  await waitOn({
    resources: [
      `${environment.API_URL}/ready`,
      ...Object.values(PORTS).map(port => `tcp:${HOST}:${port}`),
    ],
    proxy: false,
  });
  console.log(READY_MESSAGE);
}

async function runDevStack(): Promise<void> {
  Object.assign(process.env, environment);
  checkPrerequisites();
  await Promise.all(
    Object.values(PORTS).map(port => checkPortIsFree(HOST, port)),
  );
  runSetupCommand('npm run --silent build:fill-script');
  runSetupCommand(COMMANDS.prepareDatabase);

  const { result } = concurrently(
    Object.entries(PROCESS_COMMANDS).map(([name, command]) => ({
      name,
      command,
    })),
    {
      killOthersOn: ['failure', 'success'],
      killTimeout: KILL_TIMEOUT_MS,
      prefixColors: 'auto',
    },
  );
  printAddressesWhenReady();
  await result;
}

runDevStack().then(
  () => process.exit(0),
  (error: unknown) => {
    // concurrently rejects with the exit events, which it has already printed.
    if (error instanceof Error) {
      console.error(error.message);
    }
    process.exit(1);
  },
);
