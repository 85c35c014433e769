import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {DEMO_DIRECTOR_EMAIL} from '../../dev/demo/DirectorClient';
import {SIGN_IN_CODE} from '../../dev/memory/authRoutes';
import {createServer, EVENT_ID} from '../support/fixtures';
import {renderApp} from '../support/renderApp';

async function submitEmail(email = DEMO_DIRECTOR_EMAIL) {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', {name: 'Email me a code'}));
}

async function enterCode(code) {
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), code);
}

const findMyEvents = () => screen.findByRole('heading', {name: /my events/i});

test.each([SIGN_IN_CODE, ' 123 456\n', '123-456'])(
  'entering the code as %p signs in without a further press',
  async code => {
    await renderApp('/sign-in');

    await submitEmail();
    await enterCode(code);

    expect(await findMyEvents()).toBeOnTheScreen();
  },
);

test('the code field offers autofill and a number pad', async () => {
  await renderApp('/sign-in');

  await submitEmail();

  expect((await screen.findByLabelText('Sign-in code')).props).toMatchObject({
    autoComplete: 'one-time-code',
    inputMode: 'numeric',
  });
});

test('ignores spaces and letter case in the email address', async () => {
  const {server} = await renderApp('/sign-in');

  await submitEmail(' Director@Example.com ');
  await screen.findByLabelText('Sign-in code');

  expect(server.findRequests('POST /auth/codes')[0].body).toEqual({
    email: 'director@example.com',
  });
});

test('an invalid email address shows a message and keeps the text', async () => {
  await renderApp('/sign-in');

  await submitEmail('director@');

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('director@');
});

test('a wrong code shows a message beside the field', async () => {
  await renderApp('/sign-in');

  await submitEmail();
  await enterCode('000000');

  expect(await screen.findByText(/wrong or has expired/)).toBeOnTheScreen();
});

test('says that signing in needs a connection', async () => {
  const {setOnline} = await renderApp('/sign-in');
  await setOnline(false);

  await submitEmail();

  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
});

test('a director link opens its screen after sign-in', async () => {
  await renderApp(`/manage/${EVENT_ID}`, {server: createServer()});

  await submitEmail();
  await enterCode(SIGN_IN_CODE);

  expect(
    await screen.findByRole('heading', {name: 'Lakeside Summer Slam'}),
  ).toBeOnTheScreen();
});

test('the session survives a restart', async () => {
  const {restartApp} = await renderApp('/sign-in');
  await submitEmail();
  await enterCode(SIGN_IN_CODE);
  await findMyEvents();

  await restartApp('/manage');

  expect(await findMyEvents()).toBeOnTheScreen();
});

test('an expired session asks the same director to sign in again', async () => {
  const {server, restartApp} = await renderApp('/settings', {isSignedIn: true});
  server.expireSessions();

  await restartApp('/manage');

  await waitFor(() =>
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(
      DEMO_DIRECTOR_EMAIL,
    ),
  );
});
