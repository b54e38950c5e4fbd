import { addMinutes } from '@pourpace/shared/rules/time';
import { calculatePKCECodeChallenge, randomPKCECodeVerifier } from 'openid-client';
import supertest from 'supertest';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { createLogger } from '../src/logger.ts';
import { ssoProvidersSchema } from '../src/modules/sso/sso.config.ts';
import { createApiClient, getBody } from './support/api-client.ts';
import { createCompanyFixture, createUser, generateEmail } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';
import { enableSingleSignOn } from './support/single-sign-on.ts';

const CODE_VERIFIER = randomPKCECodeVerifier();

const logLines = [];
const server = await startServerForFile({ logger: createLogger('debug', { write: (line) => logLines.push(line) }) });
const provider = await enableSingleSignOn(server);
afterAll(provider.close);
const anonymous = createApiClient(server.url);
const { admin, dispatcher } = await createCompanyFixture(server);

async function postStart(email, values = {}) {
  const code_challenge = await calculatePKCECodeChallenge(CODE_VERIFIER);
  return anonymous.post('/auth/sso/start', { email, code_challenge, ...values });
}

/** Logs in at the provider as `email`, and returns the callback URL to which it sends the browser. */
async function authorizeAtProvider(email) {
  const { issuer } = provider.settings;
  const browser = supertest.agent(issuer);
  const { authorization_url } = (await postStart(generateEmail())).body;
  const authorization = await browser.get(authorization_url.replace(issuer, ''));
  const login = await browser.post(authorization.headers.location).type('form').send({ email });
  const resumption = await browser.get(login.headers.location.replace(issuer, ''));
  return new URL(resumption.headers.location);
}

function getCallback(callbackUrl) {
  return anonymous.get(callbackUrl.pathname + callbackUrl.search);
}

/** The URL with which the browser returns to the app. */
async function fetchAppRedirect(email) {
  return (await getCallback(await authorizeAtProvider(email))).headers.location;
}

async function fetchAppCode(email) {
  return new URL(await fetchAppRedirect(email)).searchParams.get('code');
}

function postExchange(code, code_verifier = CODE_VERIFIER) {
  return anonymous.post('/auth/sso/token', { code, code_verifier });
}

async function fetchSignedOnProfile(email) {
  const { access_token } = await getBody(postExchange(await fetchAppCode(email)));
  return getBody(createApiClient(server.url, access_token).get('/me'));
}

describe('the identity', () => {
  it('signs in the user with that email, whatever its case', async () => {
    const profile = await fetchSignedOnProfile(dispatcher.email.toUpperCase());

    expect(profile.id).toBe(dispatcher.id);
  });

  it('signs in an invited user who has no password', async () => {
    const { id, email } = await getBody(admin.post('/users', { email: generateEmail(), role: 'manager' }));

    expect(await fetchSignedOnProfile(email)).toMatchObject({ id, has_password: false });
  });

  it("revokes the user's invitation code", async () => {
    const { email, invitation_code } = await getBody(admin.post('/users', { email: generateEmail(), role: 'manager' }));

    await fetchSignedOnProfile(email);

    expect((await anonymous.post('/auth/preview-invitation', { code: invitation_code })).status).toBe(401);
  });

  it('gets no company access if it was never invited', async () => {
    const response = await postExchange(await fetchAppCode(generateEmail()));

    expect(response.status).toBe(403);
    expect(response.body.error.code).toBe('no_company_access');
  });

  it('gets no company access if its user is deactivated', async () => {
    const { id, email } = await createUser(admin, 'manager');
    await admin.patch(`/users/${id}`, { active: false });

    const response = await postExchange(await fetchAppCode(email));

    expect(response.body.error.code).toBe('no_company_access');
  });

  it('is refused if its email is unverified', async () => {
    const { email } = await createUser(admin, 'manager', { email: 'unverified@example.test' });

    expect(await fetchAppRedirect(email)).toBe('pourpace://sign-on?error=sso_email_unverified');
  });

  it("is refused if its email is outside the provider's domain", async () => {
    const { email } = await createUser(admin, 'manager', { email: 'mara@other-example.test' });

    expect(await fetchAppRedirect(email)).toBe('pourpace://sign-on?error=sso_email_unverified');
  });
});

describe('starting a sign-on', () => {
  it('refuses a domain without a provider', async () => {
    expect((await postStart('mara@other.test')).body.error.details.reason).toBe('sso_domain_unknown');
  });

  it('refuses an unregistered redirect_uri', async () => {
    const response = await postStart(dispatcher.email, { redirect_uri: 'other-app://sign-on' });

    expect(response.body.error.details.fields[0].field).toBe('redirect_uri');
  });

  it('reports a provider that is down', async () => {
    const { SSO_PROVIDERS } = server.context.config;
    onTestFinished(() => void Object.assign(server.context.config, { SSO_PROVIDERS }));
    (await enableSingleSignOn(server)).close();

    expect((await postStart(dispatcher.email)).body.error.details.reason).toBe('sso_unavailable');
  });
});

describe('the callback', () => {
  it('redirects to the app with nothing but a code', async () => {
    expect(await fetchAppRedirect(dispatcher.email)).toMatch(/^pourpace:\/\/sign-on\?code=[\w-]{43}$/);
  });

  it('refuses a wrong state', async () => {
    const callbackUrl = await authorizeAtProvider(dispatcher.email);
    callbackUrl.searchParams.set('state', 'wrong');

    expect((await getCallback(callbackUrl)).status).toBe(400);
  });

  it('refuses the state of another sign-on', async () => {
    const callbackUrl = await authorizeAtProvider(dispatcher.email);
    const otherCallbackUrl = await authorizeAtProvider(admin.email);
    callbackUrl.searchParams.set('state', otherCallbackUrl.searchParams.get('state'));

    expect((await getCallback(callbackUrl)).headers.location).toBe('pourpace://sign-on?error=sso_failed');
  });

  it('works once', async () => {
    const callbackUrl = await authorizeAtProvider(dispatcher.email);
    await getCallback(callbackUrl);

    expect((await getCallback(callbackUrl)).status).toBe(400);
  });

  it('expires after ten minutes', async () => {
    const callbackUrl = await authorizeAtProvider(dispatcher.email);
    server.clock.setNow(addMinutes(server.clock.getNow(), 10));

    expect((await getCallback(callbackUrl)).text).toContain('This sign-on has expired');
  });

  it('logs neither code nor the state', async () => {
    const callbackUrl = await authorizeAtProvider(dispatcher.email);

    const appCode = new URL((await getCallback(callbackUrl)).headers.location).searchParams.get('code');
    await postExchange(appCode);

    const secrets = [appCode, callbackUrl.searchParams.get('code'), callbackUrl.searchParams.get('state')];
    expect(secrets.filter((secret) => logLines.join('').includes(secret))).toEqual([]);
  });
});

describe("the app's code", () => {
  it('needs the verifier of the app that started the sign-on', async () => {
    const code = await fetchAppCode(dispatcher.email);

    expect((await postExchange(code, randomPKCECodeVerifier())).status).toBe(401);
  });

  it('works once', async () => {
    const code = await fetchAppCode(dispatcher.email);
    await postExchange(code);

    expect((await postExchange(code)).status).toBe(401);
  });

  it('expires after two minutes', async () => {
    const code = await fetchAppCode(dispatcher.email);
    server.clock.setNow(addMinutes(server.clock.getNow(), 2));

    expect((await postExchange(code)).status).toBe(401);
  });
});

describe('SSO_PROVIDERS', () => {
  it('refuses malformed JSON without quoting it', () => {
    const { error } = ssoProvidersSchema.safeParse('[{"client_secret": hunter2}]');

    expect(error.message).not.toContain('hunter2');
  });

  it('refuses an http issuer that is not on loopback', () => {
    const settings = { ...provider.settings, domain: 'example.test', issuer: 'http://login.example.test' };

    expect(ssoProvidersSchema.safeParse(JSON.stringify([settings])).error.issues[0].path).toEqual([0, 'issuer']);
  });
});
