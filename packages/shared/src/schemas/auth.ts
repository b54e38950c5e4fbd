import { z } from 'zod';
import { createTextSchema, emailSchema, nameSchema } from './common.ts';

const passwordSchema = z.string().min(8).max(200);
const accountCodeSchema = createTextSchema(100).min(1);

export const loginSchema = z.object({ email: emailSchema, password: z.string().min(1).max(200) });
export type Login = z.output<typeof loginSchema>;

export const refreshTokenInputSchema = z.object({ refresh_token: createTextSchema(1000).min(1) });

export const invitationAcceptanceSchema = z.object({
  code: accountCodeSchema,
  name: nameSchema,
  password: passwordSchema,
});
export type InvitationAcceptance = z.output<typeof invitationAcceptanceSchema>;

export interface TokenPair {
  access_token: string;
  refresh_token: string;
}
