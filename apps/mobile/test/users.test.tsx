import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { createCompanyFixture, generateEmail } from '../../api/test/support/company-fixture.ts';
import { createAssignedLoad } from '../../api/test/support/order-builders.ts';
import { enterText, openMenuItem, pressButton, selectOption } from './support/actions';
import { api } from './support/api';
import { launchApp } from './support/phone';

async function openUsers({ admin }) {
  await launchApp(admin);
  await openMenuItem('Setup');
  await pressButton(/^Users/);
}

async function startInvitation() {
  await pressButton('Invite user');
  await enterText('Name', 'Nora New');
  await enterText('Email', generateEmail());
}

async function findShownCode() {
  return (await screen.findByText(/^\w{4}-\w{4}-\w{4}$/)).props.children;
}

describe('inviting a user', () => {
  it('shares the code that is shown', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await openUsers(await createCompanyFixture(api));
    await startInvitation();
    await pressButton('Create invitation');

    await pressButton('Share code');

    const code = await findShownCode();
    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(code) });
  });

  it('shows a valid code after resending', async () => {
    const fixture = await createCompanyFixture(api);
    await fixture.admin.post('/users', { email: generateEmail(), role: 'driver', name: 'Nora New' });
    await openUsers(fixture);
    await pressButton(/Nora New/);

    await pressButton('Resend with a new code');

    const code = await findShownCode();
    expect((await fixture.admin.post('/auth/preview-invitation', { code })).body.name).toBe('Nora New');
  });

  it('lists a new customer user as invited, with their customer account', async () => {
    await openUsers(await createCompanyFixture(api));
    await startInvitation();

    await selectOption('Role', /^Customer/);
    await selectOption('Customer account', /Harbor Builders/);
    await pressButton('Create invitation');
    await pressButton('Done');

    expect(await screen.findByRole('button', { name: /Nora New/ })).toHaveTextContent(/Harbor Builders.*Invited/);
  });
});

describe("changing a user's access", () => {
  it("shows a driver's loads before deactivating them", async () => {
    const fixture = await createCompanyFixture(api);
    await createAssignedLoad(fixture);
    await openUsers(fixture);
    await pressButton(/Dario Driver/);

    await pressButton('Deactivate');

    expect(await screen.findByText(/Harbor Tower/)).toBeOnTheScreen();
  });

  it('deletes a user whom no record references', async () => {
    await openUsers(await createCompanyFixture(api));
    await pressButton(/Dana Dispatch/);

    await pressButton('Delete');
    await pressButton('Delete');

    await screen.findByRole('heading', { name: 'Users' });
    await waitFor(() => expect(screen.queryByText('Dana Dispatch')).not.toBeOnTheScreen());
  });

  it('offers to deactivate a user who cannot be deleted', async () => {
    const fixture = await createCompanyFixture(api);
    await createAssignedLoad(fixture);
    await openUsers(fixture);
    await pressButton(/Dana Dispatch/);

    await pressButton('Delete');
    await pressButton('Delete');
    await screen.findByText('Dana Dispatch cannot be deleted');
    await pressButton('Deactivate');

    expect(await screen.findByRole('button', { name: 'Reactivate' })).toBeOnTheScreen();
  });

  it('explains why the last admin keeps their role', async () => {
    await openUsers(await createCompanyFixture(api));
    await pressButton(/Ada Admin/);

    await selectOption('Role', /^Manager/);
    await pressButton('Save');

    expect(await screen.findByText(/needs one active administrator/)).toBeOnTheScreen();
  });
});

describe('the Account screen', () => {
  it('shows a changed name', async () => {
    await launchApp((await createCompanyFixture(api)).driver);
    await openMenuItem('Account');

    await pressButton(/Change name/);
    await enterText('Your name', 'Dario Rossi');
    await pressButton('Save');

    expect(await screen.findByText('Dario Rossi')).toBeOnTheScreen();
  });

  it('keeps this phone signed in after a password change', async () => {
    const { driver } = await createCompanyFixture(api);
    const phone = await launchApp(driver);
    await openMenuItem('Account');

    await pressButton(/Change password/);
    await enterText('Current password', driver.password);
    await enterText('New password', 'another password');
    await pressButton('Save');

    await waitFor(() => expect(phone.getSession().api.getTokens().refresh_token).not.toBe(driver.refresh_token));
    expect(await screen.findByRole('heading', { name: 'Account' })).toBeOnTheScreen();
  });
});
