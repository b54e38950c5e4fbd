import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { getBody } from '../../api/test/support/api-client.ts';
import { createCompanyFixture, generateEmail } from '../../api/test/support/company-fixture.ts';
import { enterText, pressButton } from './support/actions';
import { api } from './support/api';
import { createPhone, launchApp } from './support/phone';

const DRIVER_HOME_TEXT = 'No loads yet';

async function submitLogin({ email, password }) {
  await enterText('Email', email);
  await enterText('Password', password);
  await pressButton('Sign in');
}

async function inviteDriver() {
  const { admin } = await createCompanyFixture(api);
  return getBody(admin.post('/users', { email: generateEmail(), role: 'driver', name: 'Nora New' }));
}

/** The shared test API has neither mail nor sign-on; e2e/behaviour covers sign-on against a real provider. */
async function launchAppWithAllFeatures() {
  const phone = await createPhone();
  phone.network.replaceResponses(/^GET \/features/, 200, { mail: true, sso: true, geocoding: true });
  phone.network.replaceResponses(/^POST \/auth\/forgot-password/, 204, '');
  phone.network.replaceResponses(/^POST \/auth\/sso\/start/, 200, { authorization_url: 'https://login.example.test' });
  await phone.openApp();
  return phone;
}

describe('signing in with a password', () => {
  it("opens the role's tabs", async () => {
    const { driver } = await createCompanyFixture(api);
    await launchApp();

    await submitLogin(driver);

    expect(await screen.findByText(DRIVER_HOME_TEXT)).toBeOnTheScreen();
  });

  it('tells an unknown user to ask for an invitation', async () => {
    await launchApp();

    await submitLogin({ email: generateEmail(), password: 'any password' });

    expect(await screen.findByText(/^No company access with this email and password/)).toBeOnTheScreen();
  });

  it('shows "No company access" to a deactivated user', async () => {
    const { admin, driver } = await createCompanyFixture(api);
    await admin.patch(`/users/${driver.id}`, { active: false });
    await launchApp();

    await submitLogin(driver);

    expect(await screen.findByText('No company access')).toBeOnTheScreen();
  });
});

describe('losing access while signed in', () => {
  it('leads through "No company access" to sign-in after a deactivation', async () => {
    const { admin, driver } = await createCompanyFixture(api);
    await launchApp(driver);
    await screen.findByText(DRIVER_HOME_TEXT);

    await admin.patch(`/users/${driver.id}`, { active: false });
    await screen.findByText('No company access');
    await pressButton('Back to sign-in');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('says that the session has ended after a password change on another phone', async () => {
    const { driver } = await createCompanyFixture(api);
    await launchApp(driver);
    await screen.findByText(DRIVER_HOME_TEXT);

    await driver.put('/me/password', { current_password: driver.password, new_password: 'another password' });

    expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
  });
});

describe('an invitation', () => {
  it('is accepted with a typed code', async () => {
    const { invitation_code } = await inviteDriver();
    await launchApp();

    await pressButton('Enter your invitation code');
    await enterText('Invitation code', invitation_code.toLowerCase());
    await pressButton('Continue');
    await enterText('New password', 'my own password');
    await pressButton('Create account');

    expect(await screen.findByText(DRIVER_HOME_TEXT)).toBeOnTheScreen();
  });

  it('takes its code from the link that started the app', async () => {
    const { invitation_code } = await inviteDriver();
    Linking.getInitialURL.mockResolvedValueOnce(`pourpace://invitation?code=${invitation_code}`);
    await launchApp();

    await pressButton('Continue');

    expect(await screen.findByText('Join Northgate Concrete')).toBeOnTheScreen();
  });
});

describe('a forgotten password', () => {
  it("is reset with the admin's code on a server without mail", async () => {
    const { admin, driver } = await createCompanyFixture(api);
    const { reset_code } = await getBody(admin.post(`/users/${driver.id}/password-reset`));
    await launchApp();

    await pressButton('Forgot password?');
    await screen.findByText('Ask your administrator for a reset code');
    await pressButton('I have a code');
    await enterText('Reset code', reset_code);
    await enterText('New password', 'another password');
    await pressButton('Save and sign in');

    expect(await screen.findByText(DRIVER_HOME_TEXT)).toBeOnTheScreen();
  });

  it('takes its code from a link that arrives while the app is open', async () => {
    await launchAppWithAllFeatures();
    await enterText('Email', generateEmail());
    await pressButton('Forgot password?');
    await pressButton('Send reset code');
    await screen.findByText('Check your email');

    const [, handleLink] = Linking.addEventListener.mock.lastCall;
    await act(async () => handleLink({ url: 'pourpace://reset-password?code=7KQ2-M9XD-4TWB' }));

    expect(await screen.findByLabelText('Reset code')).toHaveDisplayValue('7KQ2-M9XD-4TWB');
  });
});

describe('company sign-on', () => {
  it('is not offered by a server that has none', async () => {
    const phone = await launchApp();

    await act(() => phone.runtime.queryClient.refetchQueries({ queryKey: ['features'] }));

    expect(screen.queryByText('Use company sign-on')).not.toBeOnTheScreen();
  });

  it('asks for the email first', async () => {
    await launchAppWithAllFeatures();

    await pressButton('Use company sign-on');

    expect(await screen.findByText('Enter your work email to use company sign-on')).toBeOnTheScreen();
  });

  it('explains an email that the provider has not verified', async () => {
    const phone = await launchAppWithAllFeatures();
    phone.device.authBrowser.openAuthSession.mockResolvedValue('pourpace://sign-on?error=sso_email_unverified');

    await enterText('Email', generateEmail());
    await pressButton('Use company sign-on');

    expect(await screen.findByText(/did not confirm your work email/)).toBeOnTheScreen();
  });
});
