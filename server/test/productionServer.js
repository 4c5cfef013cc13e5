import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const ENTRY_PATH = fileURLToPath(new URL('../index.js', import.meta.url));
const MAX_OUTPUT_LENGTH = 1_000_000;

const DEFAULT_ENVIRONMENT = {
  HOST: '127.0.0.1',
  PORT: '0',
  LOG_LEVEL: 'info',
  MAIL_FROM: 'Quickfire <codes@example.com>',
  PUBLIC_URL: 'https://api.example.com',
  SECRET_KEY: 'a-secret-key-for-the-test-suite-only',
};

/** Runs server/index.js in a child process. Rejects with its output if it exits before listening. */
export async function startProductionServer(environment) {
  const child = spawn(process.execPath, [ENTRY_PATH], {
    env: { ...process.env, ...DEFAULT_ENVIRONMENT, ...environment },
  });
  const closeEvent = once(child, 'close');
  let output = '';
  const baseUrl = await new Promise((resolve, reject) => {
    function recordOutput(chunk) {
      if (output.length > MAX_OUTPUT_LENGTH) return;
      output += chunk;
      const match = /listening at (http:[^"]+)"/.exec(output);
      if (match) resolve(match[1]);
    }
    child.stdout.on('data', recordOutput);
    child.stderr.on('data', recordOutput);
    closeEvent.then(([exitCode]) => reject(new Error(`Exit code ${exitCode}: ${output}`)), reject);
  });

  /** `route` is a method and a path, such as 'GET /me'. */
  async function request(route, { payload, token } = {}) {
    const [method, path] = route.split(' ');
    const headers = new Headers();
    if (payload) headers.set('content-type', 'application/json');
    if (token) headers.set('authorization', `Bearer ${token}`);
    const response = await fetch(baseUrl + path, {
      method,
      headers,
      body: JSON.stringify(payload),
    });
    const text = await response.text();
    return { status: response.status, body: text && JSON.parse(text) };
  }

  /** Sends SIGTERM and returns `{ exitCode, output }`. */
  async function stop() {
    child.kill('SIGTERM');
    const [exitCode] = await closeEvent;
    return { exitCode, output };
  }

  return { baseUrl, request, stop };
}
