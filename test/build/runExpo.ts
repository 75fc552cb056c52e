import { execFileSync } from 'node:child_process';

const ORIGINS = { API_ORIGIN: 'https://api.test', LINK_ORIGIN: 'https://tapalong.test' };

/** Returns the command's output, or throws an error that includes its error output. */
export function runExpo(commandArguments, origins = ORIGINS) {
  return execFileSync('npx', ['expo', ...commandArguments], {
    env: {
      PATH: process.env.PATH,
      HOME: process.env.HOME,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...origins,
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
