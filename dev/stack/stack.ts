import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';
import killTree from 'tree-kill';
import waitOn from 'wait-on';

import { createPortal } from '../../test/portal/server';
import { startMailSink, type MailMessage } from '../mail-sink';
import { PORTAL_LOGIN } from '../portal-login';
import { startPrintServer } from '../print-server';
import { PROJECT_DIRECTORY, runCommand, VENV_BIN_DIRECTORY } from './commands';
import { listen } from './listen';
import { LOOPBACK_HOST, type Ports } from './ports';
import type { Environment } from './settings';

const STARTUP_TIMEOUT_MS = 120_000;

interface StackOptions {
  ports: Ports;
  /** The interface on which the API and the portal listen. */
  listenHost: string;
  serverEnvironment: Environment;
  extraCommands?: ConcurrentlyCommandInput[];
  onMail?: (message: MailMessage) => void;
  /** Called once the API answers and the zones are loaded. */
  onReady: () => unknown;
}

function listServerCommands(options: StackOptions): ConcurrentlyCommandInput[] {
  const { ports, listenHost, serverEnvironment: env } = options;
  const uvicorn = `${VENV_BIN_DIRECTORY}/uvicorn --log-level warning --timeout-graceful-shutdown 1 --factory`;
  return [
    {
      name: 'sources',
      command: `${uvicorn} dev.source_server.app:create_app --port ${ports.sources}`,
    },
    {
      name: 'api',
      command: `${uvicorn} dev.api.app:create_dev_app --host ${listenHost} --port ${ports.api}`,
      env,
    },
  ];
}

export function waitForPort(port: number): Promise<void> {
  return waitOn({ resources: [`tcp:${LOOPBACK_HOST}:${port}`], timeout: STARTUP_TIMEOUT_MS });
}

/**
 * Runs the API, the worker and every stand-in until SIGINT, SIGTERM or the exit of any one of
 * them, which stops the others. The servers inside this process end when the caller exits.
 */
export async function runStack(options: StackOptions): Promise<void> {
  const { ports, serverEnvironment, extraCommands = [] } = options;
  await startMailSink(ports, options.onMail);
  await startPrintServer(ports.print);
  await listen(createPortal(PORTAL_LOGIN), ports.portal, options.listenHost);

  const worker = {
    name: 'worker',
    // The worker refreshes the zones when it starts, so the sources must answer by then.
    command: `node_modules/.bin/wait-on tcp:${LOOPBACK_HOST}:${ports.sources} && ${VENV_BIN_DIRECTORY}/lindero worker`,
    env: serverEnvironment,
  };
  const { commands, result } = concurrently(
    [...listServerCommands(options), worker, ...extraCommands],
    {
      cwd: PROJECT_DIRECTORY,
      killOthersOn: ['failure', 'success'],
      prefixColors: 'auto',
      // Ctrl-C already sends SIGINT to every process, and a second one makes uvicorn skip its shutdown.
      kill: (pid) => killTree(pid, 'SIGTERM'),
    },
  );
  const exited = result.catch(() => {
    throw new Error('A process failed; its output is above.');
  });

  const finishStartup = async (): Promise<void> => {
    await waitForPort(ports.sources);
    await runCommand([`${VENV_BIN_DIRECTORY}/lindero`, 'sync-zones'], serverEnvironment);
    await waitForPort(ports.api);
    await options.onReady();
  };

  try {
    await Promise.race([exited, finishStartup().then(() => exited)]);
  } finally {
    commands.forEach((command) => command.kill());
    await Promise.allSettled([exited]);
  }
}
