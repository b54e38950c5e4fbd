import { z } from 'zod';
import { emailSchema, idSchema, nameSchema } from './common.ts';
import type { Company } from './company.ts';

export const roleSchema = z.enum(['admin', 'dispatcher', 'driver', 'quality', 'manager', 'customer']);
export type Role = z.output<typeof roleSchema>;

export const userInvitationSchema = z.object({
  email: emailSchema,
  role: roleSchema,
  name: nameSchema.optional(),
  customer_id: idSchema.nullish(),
});
export type UserInvitation = z.output<typeof userInvitationSchema>;

export const userChangesSchema = userInvitationSchema.omit({ email: true }).extend({ active: z.boolean() }).partial();
export type UserChanges = z.output<typeof userChangesSchema>;

export const profileChangesSchema = z.object({ name: nameSchema });
export type ProfileChanges = z.output<typeof profileChangesSchema>;

export interface User {
  id: string;
  name: string;
  email: string;
  role: Role;
  customer_id: string | null;
  customer_name: string | null;
  active: boolean;
  /** Null until the user accepts the invitation. */
  joined_at: string | null;
}

export interface InvitedUser extends User {
  invitation_code: string;
}

export interface ResetCode {
  reset_code: string;
}

/** The response of `GET /me`. */
export interface Profile extends Pick<User, 'id' | 'name' | 'email' | 'role' | 'customer_id'> {
  /** False for a user who has only used single sign-on. */
  has_password: boolean;
  /** Null for a first admin who has not completed Company setup. */
  company: Company | null;
}
