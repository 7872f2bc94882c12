// Exports the production bundles, and fails if anything of dev/ or tests/ is in them.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|tests)\//;
/** The fake estimation's model version and fixed yield, and a folder of the sample data. */
const FORBIDDEN_CODE_PATTERN = /fake-estimation|yield:6\.2|Mekong Delta/;

execFileSync(
  'npx',
  [
    'expo',
    'export',
    '--platform',
    'android',
    '--platform',
    'ios',
    '--no-bytecode',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ],
  { stdio: ['ignore', 'ignore', 'inherit'] },
);

for (const platform of ['android', 'ios']) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundlePath = path.join(
    directory,
    readdirSync(directory).find((name) => name.endsWith('.js')),
  );
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  if (!sources.some((source) => /^\/?app\/App\.tsx$/.test(source))) {
    throw new Error(
      `The ${platform} source map must list app/App.tsx relative to the project root`,
    );
  }

  const forbidden =
    sources.find((source) => FORBIDDEN_SOURCE_PATTERN.test(source)) ??
    FORBIDDEN_CODE_PATTERN.exec(readFileSync(bundlePath, 'utf8'));
  if (forbidden) throw new Error(`The ${platform} bundle contains ${forbidden}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/ or tests/`);
}
