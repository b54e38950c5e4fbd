import { hash } from '@node-rs/argon2';

export interface PasswordHasher {
  /** An Argon2 hash in PHC format, which includes its cost parameters. */
  hashPassword(password: string): Promise<string>;
}

/** Argon2id at the library's default cost: 19 MiB and two passes. */
export const argon2Hasher: PasswordHasher = { hashPassword: (password) => hash(password) };
