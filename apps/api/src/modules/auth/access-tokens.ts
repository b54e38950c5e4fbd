import { webcrypto } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { ApiError } from '../../http/api-error.ts';

const ACCESS_TOKEN_LIFETIME = '15 minutes';

export type AccessTokenKey = webcrypto.CryptoKey;

export interface AccessTokenClaims {
  /** The user's id. */
  sub: string;
  token_version: number;
}

export function importAccessTokenKey(secret: string): Promise<AccessTokenKey> {
  return webcrypto.subtle.importKey('raw', Buffer.from(secret), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);
}

export function signAccessToken(key: AccessTokenKey, claims: AccessTokenClaims): Promise<string> {
  return new SignJWT({ ...claims })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(ACCESS_TOKEN_LIFETIME)
    .sign(key);
}

/** Checks the signature and expiry. The caller must still check the user's `active` and `token_version`. */
export async function verifyAccessToken(key: AccessTokenKey, token: string): Promise<AccessTokenClaims> {
  try {
    const { payload } = await jwtVerify<AccessTokenClaims>(token, key, { algorithms: ['HS256'] });
    return payload;
  } catch (error) {
    if (error instanceof errors.JOSEError)
      throw new ApiError('invalid_token', `The access token is invalid: ${error.code}`);
    throw error;
  }
}
