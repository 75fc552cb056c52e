/**
 * Writes the OpenAPI file, the app's API types and the app's copies of the server's data files.
 * With --check, fails if any of them is stale.
 */
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

const OPENAPI_PATH = 'server/openapi.yaml';
const TYPES_PATH = 'src/types/api.generated.ts';
const SOURCE_PATHS_BY_COPY = {
  'src/i18n/privacyNotice.generated.json': 'server/pages/privacy_notice.json',
  'src/utils/search/brands.generated.json': 'server/assistant/matcher/brands.json',
};
const isCheck = process.argv.includes('--check');

function runCommand(command: string, commandArguments: string): string {
  return execFileSync(command, commandArguments.split(' '), {
    encoding: 'utf8',
    env: { ...process.env, DJANGO_SETTINGS_MODULE: 'dev.settings' },
  });
}

function emitFile(filePath: string, content: string): void {
  if (!isCheck) {
    writeFileSync(filePath, content);
  } else if (readFileSync(filePath, 'utf8') !== content) {
    console.error(`${filePath} is stale. Run: npm run api:generate`);
    process.exitCode = 1;
  }
}

emitFile(
  OPENAPI_PATH,
  runCommand('poetry', '-C server run python manage.py spectacular --validate --fail-on-warn'),
);
emitFile(TYPES_PATH, runCommand('openapi-typescript', OPENAPI_PATH));
for (const [copyPath, sourcePath] of Object.entries(SOURCE_PATHS_BY_COPY)) {
  emitFile(copyPath, readFileSync(sourcePath, 'utf8'));
}
