import {once} from 'node:events';
import {mkdirSync, openSync} from 'node:fs';
import {type AddressInfo, createServer} from 'node:net';
import path from 'node:path';
import {createConnection} from 'mysql2/promise';

import {PROJECT_ROOT, startDevServer} from '../../dev/scripts/devServer';

export const SERVER_LOG_PATH = path.join(PROJECT_ROOT, '.cache/e2e-server.log');

/** Serves the web build from the real server on a new database, and returns the teardown. */
export default async function startTestServer() {
  const databaseName = `homestand_e2e_${process.pid}`;
  const databaseUrl = new URL(
    process.env.TEST_DATABASE_URL ?? 'mysql://root@127.0.0.1:3306',
  );
  databaseUrl.pathname = databaseName;
  const port = await findFreePort();
  process.env.E2E_SERVER_URL = `http://127.0.0.1:${port}`;
  process.env.E2E_DATABASE_URL = databaseUrl.href;

  mkdirSync(path.dirname(SERVER_LOG_PATH), {recursive: true});
  const logFile = openSync(SERVER_LOG_PATH, 'w');
  const environment = {
    DATABASE_URL: databaseUrl.href,
    PUBLIC_URL: process.env.E2E_SERVER_URL,
    RUST_LOG: 'info',
    WEB_ROOT: path.join(PROJECT_ROOT, 'dist'),
  };
  const server = await startDevServer(port, environment, [
    'ignore',
    logFile,
    logFile,
  ]).catch(error => {
    throw new Error(`${error.message} See ${SERVER_LOG_PATH}.`);
  });

  return async () => {
    server.kill('SIGKILL');
    const connection = await createConnection(databaseUrl.href);
    await connection.query('DROP DATABASE ??', [databaseName]);
    await connection.end();
  };
}

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const {port} = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}
