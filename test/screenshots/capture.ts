/** `npm run screenshots -- OUTPUT_DIRECTORY [PLAYWRIGHT_ARGUMENTS]` */
import { spawnSync } from 'node:child_process';
import { join, resolve } from 'node:path';

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);
if (outputDirectory === undefined) {
  console.error('Usage: npm run screenshots -- OUTPUT_DIRECTORY [FILE_FILTER] [--grep TITLE]');
  process.exit(2);
}

// npm runs scripts in the project's root, and reports the caller's directory in INIT_CWD.
const outputPath = resolve(process.env.INIT_CWD ?? '.', outputDirectory);
const { status } = spawnSync(
  'playwright',
  ['test', '--config', join(__dirname, 'playwright.config.ts'), ...playwrightArguments],
  { stdio: 'inherit', env: { ...process.env, LINDERO_SCREENSHOT_DIRECTORY: outputPath } },
);
process.exit(status ?? 1);
