import {type ChildProcess, spawn, type StdioOptions} from 'node:child_process';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

const TARGET_DIRECTORY =
  process.env.CARGO_TARGET_DIR ?? path.join(PROJECT_ROOT, 'server/target');
const POLL_INTERVAL_MS = 100;

/** Runs the compiled `homestand-dev` binary and resolves once it answers on `port`. */
export async function startDevServer(
  port: number,
  environment: Record<string, string>,
  stdio: StdioOptions,
): Promise<ChildProcess> {
  if (await isListening(port)) {
    throw new Error(
      `PORT ${port} is in use. Stop the other process or set PORT.`,
    );
  }
  const server = spawn(path.join(TARGET_DIRECTORY, 'debug/homestand-dev'), {
    env: {...process.env, ...environment, PORT: String(port)},
    stdio,
  });
  while (!(await isListening(port))) {
    if (server.exitCode !== null || server.signalCode !== null) {
      throw new Error(
        `homestand-dev exited with ${server.exitCode ?? server.signalCode} during startup.`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return server;
}

function isListening(port: number): Promise<boolean> {
  return fetch(`http://127.0.0.1:${port}/`, {method: 'HEAD'}).then(
    () => true,
    () => false,
  );
}
