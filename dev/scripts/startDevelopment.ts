import {execFileSync} from 'node:child_process';
import concurrently from 'concurrently';

import {DEMO_DIRECTOR_EMAIL} from '../demo/DirectorClient';
import {loadDemoEvents} from '../demo/loadDemoEvents';
import {PROJECT_ROOT, startDevServer} from './devServer';

const SERVER_PORT = Number(process.env.PORT ?? 3000);
const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;
const WEB_URL = 'http://localhost:8080';

async function startDevelopment(): Promise<void> {
  execFileSync('cargo', ['build', '--workspace', '--bin', 'homestand-dev'], {
    cwd: `${PROJECT_ROOT}/server`,
    stdio: 'inherit',
  });
  const server = await startDevServer(
    SERVER_PORT,
    {PUBLIC_URL: process.env.PUBLIC_URL ?? WEB_URL},
    'inherit',
  );
  process.on('exit', () => server.kill());
  await loadDemoEvents(SERVER_URL);

  const {result} = concurrently(
    [
      {name: 'web', command: 'webpack serve --mode development'},
      {name: 'metro', command: 'react-native start --no-interactive'},
    ],
    {cwd: PROJECT_ROOT, killOthersOn: ['failure', 'success']},
  );
  console.log(`
Homestand is running.

  Web pages    ${WEB_URL}
  API          ${SERVER_URL}/api/v1
  Metro        http://localhost:8081 (then: npm run ios, npm run android)
  Test login   ${DEMO_DIRECTOR_EMAIL}
  Its code     ${SERVER_URL}/dev/sign-in-codes?email=${DEMO_DIRECTOR_EMAIL}
`);
  await result;
}

startDevelopment().then(
  () => process.exit(0),
  (error: unknown) => {
    // `concurrently` rejects with its commands' exit events, which it has already printed.
    if (error instanceof Error) {
      console.error(error.message);
    }
    process.exit(1);
  },
);
