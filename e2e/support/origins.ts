import { execFileSync } from 'node:child_process';

const PRINT_FREE_PORT_SCRIPT = `
  const server = net.createServer().listen(0, () => {
    process.stdout.write(String(server.address().port));
    server.close();
  });`;

// In a child process, because Playwright loads its configuration synchronously.
export function findFreePort() {
  return execFileSync(process.execPath, ['--eval', PRINT_FREE_PORT_SCRIPT], { encoding: 'utf8' });
}

// Playwright's workers inherit these variables from the runner.
export const API_PORT = (process.env.E2E_API_PORT ??= findFreePort());
export const PREVIEW_PORT = (process.env.E2E_PREVIEW_PORT ??= findFreePort());
export const API_ORIGIN = `http://localhost:${API_PORT}`;
export const PREVIEW_ORIGIN = `http://localhost:${PREVIEW_PORT}`;
