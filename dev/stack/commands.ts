import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import type { Environment } from './settings';

export const PROJECT_DIRECTORY = join(__dirname, '../..');
export const VENV_BIN_DIRECTORY = 'server/.venv/bin';

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install --retries 1 -r server/requirements-dev.txt -e server';

export function assertServerPackagesInstalled(): void {
  if (!existsSync(join(PROJECT_DIRECTORY, VENV_BIN_DIRECTORY, 'lindero'))) {
    throw new Error(`The server's packages are missing. Install them:\n  ${INSTALL_COMMAND}`);
  }
}

/** Runs a program to completion. On failure, the error's message is the program's output. */
export async function runCommand(
  [program, ...args]: [string, ...string[]],
  environment: Environment,
  directory = '.',
): Promise<void> {
  try {
    await promisify(execFile)(join(PROJECT_DIRECTORY, program), args, {
      cwd: join(PROJECT_DIRECTORY, directory),
      env: { ...process.env, ...environment },
    });
  } catch (error) {
    const { stdout = '', stderr = '' } = error as { stdout?: string; stderr?: string };
    throw new Error(`${stdout}${stderr}`.trim() || String(error), { cause: error });
  }
}

export function exitWithError(error: unknown): never {
  console.error(`\n${error instanceof Error ? error.message : String(error)}\n`);
  process.exit(1);
}
