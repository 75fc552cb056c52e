import { execFileSync } from 'node:child_process';

const ORIGINS = { API_ORIGIN: 'https://api.test', LINK_ORIGIN: 'https://tapalong.test' };

/** Returns the command's output, or throws an error that includes its error output. */
export function runExpo(commandArguments, origins = ORIGINS) {
  const { PATH, HOME } = process.env;
  return execFileSync('npx', ['expo', ...commandArguments], {
    env: { PATH, HOME, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...origins },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
