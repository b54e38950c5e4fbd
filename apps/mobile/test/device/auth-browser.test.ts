import { createHash } from 'node:crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { systemAuthBrowser } from '../../src/device/native/auth-browser';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: require('node:crypto').randomUUID,
  digestStringAsync: async (algorithm, text, { encoding }) =>
    require('node:crypto').createHash(algorithm).update(text).digest(encoding),
}));

const AUTHORIZATION_URL = 'https://login.example.test/authorize';

it('derives the challenge as the base64url SHA-256 hash of the verifier', async () => {
  const { verifier, challenge } = await systemAuthBrowser.createProofKey();

  expect(challenge).toBe(createHash('sha256').update(verifier).digest('base64url'));
});

it('returns the URL with which the browser came back to the app', async () => {
  openAuthSessionAsync.mockImplementation(async (_url, redirectUri) => ({
    type: 'success',
    url: `${redirectUri}?code=abc`,
  }));

  expect(await systemAuthBrowser.openAuthSession(AUTHORIZATION_URL)).toBe('pourpace://sign-on?code=abc');
});

it.each(['cancel', 'dismiss'])('returns null for the result type %s', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  expect(await systemAuthBrowser.openAuthSession(AUTHORIZATION_URL)).toBeNull();
});
