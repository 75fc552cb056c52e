/** Starts the development processes named in the arguments, and stops them all when one ends. */
import { spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';

import { concurrently } from 'concurrently';

import { findLanAddress } from './lanAddress';
import { isPortFree, ports } from './ports';

interface DevProcess {
  command: string;
  portVariable: keyof typeof ports;
  env?: Record<string, string | number>;
  /** Gives the process the terminal, without which Expo prints no QR code. */
  raw?: boolean;
}

const { positionals: processNames, values: options } = parseArgs({
  allowPositionals: true,
  options: { localhost: { type: 'boolean', default: false } },
});
const host = options.localhost ? '127.0.0.1' : (process.env.LAN_ADDRESS ?? findLanAddress());
const serverOrigin = `http://${host}:${ports.API_PORT}`;

function definePhoneProcess(expoCommand: string): DevProcess {
  return {
    command: `expo ${expoCommand} --port ${ports.METRO_PORT}`,
    portVariable: 'METRO_PORT',
    env: {
      API_ORIGIN: process.env.API_ORIGIN ?? serverOrigin,
      LINK_ORIGIN: process.env.LINK_ORIGIN ?? serverOrigin,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
    raw: true,
  };
}

const DEV_PROCESSES: Record<string, DevProcess> = {
  server: {
    command: 'poetry -C server run python -m dev.run_server',
    portVariable: 'API_PORT',
    env: { API_PORT: ports.API_PORT, ...(options.localhost && { API_HOST: host }) },
  },
  preview: {
    command: `expo start dev/preview --web --localhost --port ${ports.PREVIEW_PORT}`,
    portVariable: 'PREVIEW_PORT',
    env: { EXPO_PUBLIC_API_PORT: ports.API_PORT, BROWSER: 'none' },
  },
  phone: definePhoneProcess(options.localhost ? 'start --go --localhost' : 'start --go'),
  android: definePhoneProcess('run:android'),
  ios: definePhoneProcess('run:ios'),
};

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

async function main(): Promise<void> {
  const commands = Object.entries(DEV_PROCESSES)
    .filter(([name]) => processNames.includes(name))
    .map(([name, devProcess]) => ({ name, ...devProcess }));

  if (processNames.includes('server') && spawnSync('poetry', ['--version']).error) {
    exitWithMessage('Poetry is not on PATH. Install Poetry 2, then run: poetry -C server install');
  }
  for (const { portVariable } of commands) {
    const port = ports[portVariable];
    if (!(await isPortFree(port))) {
      exitWithMessage(`Port ${port} is in use. Stop what is using it, or set ${portVariable}.`);
    }
  }
  if (processNames.includes('preview')) {
    console.log(`Browser preview: http://localhost:${ports.PREVIEW_PORT}`);
  }
  // A process that fails has already printed its own error.
  await concurrently(commands, { killOthersOn: ['failure', 'success'] }).result.catch(() => {
    process.exitCode = 1;
  });
}

void main();
