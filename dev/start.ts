/** `npm run dev`: the API, the worker, the stand-ins, and Metro for the phone and the browser. */
import { networkInterfaces } from 'node:os';

import { findSignInCode, type MailMessage } from './mail-sink';
import { PORTAL_LOGIN } from './portal-login';
import { assertServerPackagesInstalled, exitWithError } from './stack/commands';
import { prepareDatabase } from './stack/database';
import { assertPortsFree } from './stack/listen';
import { buildUrl, DEV_PORTS, LOOPBACK_HOST } from './stack/ports';
import {
  buildAppEnvironment,
  buildServerEnvironment,
  DATABASE_URL,
  SUPPORT_EMAIL,
} from './stack/settings';
import { runStack, waitForPort } from './stack/stack';

const ALL_INTERFACES = '0.0.0.0';

/** Returns the address at which a phone on the same network reaches this computer. */
function getLanHost(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  return process.env.LINDERO_LAN_HOST || (lanInterface?.address ?? LOOPBACK_HOST);
}

function printMail(message: MailMessage): void {
  const recipients = message.recipients.join(', ');
  const code = findSignInCode(message);
  const isSupportTicket = message.recipients.includes(SUPPORT_EMAIL);
  console.log(
    isSupportTicket
      ? `\n  Support ticket: ${message.subject}\n`
      : `\n  Sign-in code for ${recipients}: ${code}\n`,
  );
}

function printUrls(lanHost: string): void {
  console.log(`
  Lindero is running. Ctrl-C stops it.

  Browser preview    ${buildUrl(DEV_PORTS.browser, 'localhost')}
  Phone (dev build)  ${buildUrl(DEV_PORTS.phone, lanHost)}
  API                ${buildUrl(DEV_PORTS.api, lanHost)}

  Sign in with any e-mail address; its code is printed here.
  Jurisdiction login: ${PORTAL_LOGIN.username} / ${PORTAL_LOGIN.password}
`);
}

async function startDevelopment(): Promise<void> {
  assertServerPackagesInstalled();
  await assertPortsFree(Object.values(DEV_PORTS), ALL_INTERFACES);
  await prepareDatabase(DATABASE_URL);

  const lanHost = getLanHost();
  await runStack({
    ports: DEV_PORTS,
    listenHost: ALL_INTERFACES,
    serverEnvironment: buildServerEnvironment(DEV_PORTS, DATABASE_URL),
    extraCommands: [
      {
        name: 'phone',
        command: `node_modules/.bin/expo start dev/phone --dev-client --port ${DEV_PORTS.phone}`,
        env: {
          ...buildAppEnvironment(DEV_PORTS, lanHost),
          REACT_NATIVE_PACKAGER_HOSTNAME: lanHost,
        },
      },
      {
        name: 'browser',
        command: `node_modules/.bin/expo start dev/browser --web --port ${DEV_PORTS.browser}`,
        env: { ...buildAppEnvironment(DEV_PORTS, LOOPBACK_HOST), BROWSER: 'none' },
      },
    ],
    onMail: printMail,
    onReady: async () => {
      await Promise.all([DEV_PORTS.phone, DEV_PORTS.browser].map(waitForPort));
      printUrls(lanHost);
    },
  });
}

startDevelopment().then(() => process.exit(0), exitWithError);
