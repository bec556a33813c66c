import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../../testing/createFakeAdapters';
import { createMember, createSession } from '../../testing/createTestApp';
import { createErrorResponse, type FakeResponse } from '../../testing/fakeHttp';
import { renderApp } from '../../testing/renderApp';
import { fillField, pressButton } from '../../testing/userActions';

const SESSION_RESPONSE = {
  body: createSession({ member: createMember({ teamId: null, teamName: null, role: null }) }),
};

async function openSignIn(responses: Record<string, FakeResponse> = {}) {
  const adapters = createFakeAdapters();
  Object.entries(responses).forEach(([route, response]) => adapters.http.on(route, response));
  await renderApp({ adapters, member: null });
  return (route: string) => adapters.http.getRequests(route).map(({ body }) => body);
}

async function submitSignIn() {
  await fillField('E-mail', ' Junho@Example.com ');
  await fillField('Password', 'paddyrice2027');
  await pressButton('Sign in');
}

describe('sign-in', () => {
  it('sends the normalised address and opens the next screen', async () => {
    const listBodies = await openSignIn({ 'POST /auth/login': SESSION_RESPONSE });

    await submitSignIn();

    expect(listBodies('POST /auth/login')).toEqual([
      { email: 'junho@example.com', password: 'paddyrice2027' },
    ]);
    expect(await screen.findByText('You are not in a team yet')).toBeOnTheScreen();
  });

  it('shows each empty field its error and sends nothing', async () => {
    const listBodies = await openSignIn();

    await pressButton('Sign in');

    expect(screen.getByText('Check the e-mail address.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
    expect(listBodies('POST /auth/login')).toEqual([]);
  });

  it.each<[FakeResponse, string]>([
    [createErrorResponse(401, 'invalidCredentials'), 'The e-mail or password is incorrect.'],
    [createErrorResponse(429, 'rateLimited'), 'Too many attempts. Try again later.'],
    ['networkError', 'Cannot reach the server. Check your signal and try again.'],
    [{ body: '<html>Wi-Fi login</html>' }, 'Something went wrong. Try again in a moment.'],
  ])('keeps the input after the response %j', async (response, expectedMessage) => {
    await openSignIn({ 'POST /auth/login': response });

    await submitSignIn();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('paddyrice2027');
  });

  it('ignores the return key while a request is in progress', async () => {
    const adapters = createFakeAdapters();
    adapters.http.on('POST /auth/login', () => new Promise(() => undefined));
    await renderApp({ adapters, member: null });
    await submitSignIn();

    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    await pressButton('Sign in');

    expect(adapters.http.getRequests('POST /auth/login')).toHaveLength(1);
  });
});

describe('sign-up', () => {
  async function fillSignUp(password: string) {
    await pressButton('Sign up');
    await fillField('Name', '이준호');
    await fillField('E-mail', 'pilot1@example.com');
    await fillField('Password', password);
  }

  it('ticks off the policy while the password is typed', async () => {
    await openSignIn();

    await fillSignUp('paddy1');

    expect(screen.getByLabelText('10+ characters: not met')).toBeOnTheScreen();
    expect(screen.getByLabelText('Includes a digit: met')).toBeOnTheScreen();
  });

  it('refuses the address as the password', async () => {
    const listBodies = await openSignIn();
    await fillSignUp('pilot1@example.com');

    await pressButton('Create account');

    expect(screen.getByText('Meet all of the rules above.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Not your e-mail: not met')).toBeOnTheScreen();
    expect(listBodies('POST /auth/signup')).toEqual([]);
  });

  it('says what to do about a registered address', async () => {
    await openSignIn({ 'POST /auth/signup': createErrorResponse(409, 'emailTaken') });
    await fillSignUp('paddyrice2027');

    await pressButton('Create account');

    expect(await screen.findByText(/Sign in, or reset your password/)).toBeOnTheScreen();
  });
});

describe('password reset', () => {
  const RESET_RESPONSES = {
    'POST /auth/password-reset': { status: 204 },
    'POST /auth/password-reset/confirm': SESSION_RESPONSE,
  };

  async function requestCode() {
    await fillField('E-mail', 'junho@example.com');
    await pressButton('Forgot your password?');
    await pressButton('Send code');
  }

  it('takes the address from the sign-in form and signs in with the code', async () => {
    const listBodies = await openSignIn(RESET_RESPONSES);
    await requestCode();

    await fillField('Reset code', 'abcd 2345');
    await fillField('New password', 'paddyrice2027');
    await pressButton('Change password');

    expect(listBodies('POST /auth/password-reset/confirm')).toEqual([
      { email: 'junho@example.com', code: 'abcd 2345', password: 'paddyrice2027' },
    ]);
    expect(await screen.findByText('You are not in a team yet')).toBeOnTheScreen();
  });

  it('requests a new code for the same address', async () => {
    const listBodies = await openSignIn(RESET_RESPONSES);
    await requestCode();

    await pressButton('Send a new code');

    expect(listBodies('POST /auth/password-reset')).toEqual([
      { email: 'junho@example.com' },
      { email: 'junho@example.com' },
    ]);
  });
});
