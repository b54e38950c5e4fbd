import { z } from 'zod';
import { createTextSchema, emailSchema, nameSchema } from './common.ts';
import type { Role } from './users.ts';

export type AccountCodePurpose = 'invitation' | 'password_reset';

/** Matches `scheme` in the app's configuration. */
export const APP_LINK_PREFIX = 'pourpace://';
export const APP_LINK_PATHS: Record<AccountCodePurpose, string> = {
  invitation: 'invitation',
  password_reset: 'reset-password',
};
export const SSO_APP_REDIRECT_URI = `${APP_LINK_PREFIX}sign-on`;

export const MIN_PASSWORD_LENGTH = 8;

const existingPasswordSchema = z.string().min(1).max(200);
const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(200);
const tokenSchema = createTextSchema(1000).min(1);

export const loginSchema = z.object({ email: emailSchema, password: existingPasswordSchema });
export type Login = z.output<typeof loginSchema>;

export const refreshTokenInputSchema = z.object({ refresh_token: tokenSchema });
export const emailInputSchema = z.object({ email: emailSchema });
export const accountCodeInputSchema = z.object({ code: createTextSchema(100).min(1) });

export const invitationAcceptanceSchema = accountCodeInputSchema.extend({
  name: nameSchema,
  password: newPasswordSchema,
});
export type InvitationAcceptance = z.output<typeof invitationAcceptanceSchema>;

export const passwordResetSchema = accountCodeInputSchema.extend({ password: newPasswordSchema });
export type PasswordReset = z.output<typeof passwordResetSchema>;

export const passwordChangeSchema = z.object({
  current_password: existingPasswordSchema,
  new_password: newPasswordSchema,
  /** Identifies the one session that is not revoked. */
  refresh_token: tokenSchema.optional(),
});
export type PasswordChange = z.output<typeof passwordChangeSchema>;

export const ssoRequestSchema = z.object({
  email: emailSchema,
  /** The SHA-256 hash of the app's `code_verifier`. */
  code_challenge: z.hash('sha256', { enc: 'base64url' }),
  redirect_uri: createTextSchema(500).default(SSO_APP_REDIRECT_URI),
});
export type SsoRequest = z.output<typeof ssoRequestSchema>;

export const ssoCodeExchangeSchema = z.object({ code: tokenSchema, code_verifier: tokenSchema });
export type SsoCodeExchange = z.output<typeof ssoCodeExchangeSchema>;

export interface SsoAuthorization {
  authorization_url: string;
}

export interface TokenPair {
  access_token: string;
  refresh_token: string;
}

export interface InvitationPreview {
  email: string;
  /** Equals `email` if the admin entered no name. */
  name: string;
  role: Role;
  /** Null for a company's first admin. */
  company_name: string | null;
}
