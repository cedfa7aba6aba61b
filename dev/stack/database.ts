import { runCommand, VENV_BIN_DIRECTORY } from './commands';

const PYTHON = `${VENV_BIN_DIRECTORY}/python`;

/** Creates the database if it is absent, and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  const environment = { LINDERO_DATABASE_URL: databaseUrl };
  await runCommand([PYTHON, '-m', 'dev.database', 'create'], environment);
  await runCommand([`${VENV_BIN_DIRECTORY}/alembic`, 'upgrade', 'head'], environment, 'server');
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runCommand([PYTHON, '-m', 'dev.database', 'drop'], { LINDERO_DATABASE_URL: databaseUrl });
}
