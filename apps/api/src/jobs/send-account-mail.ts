import { z } from 'zod';
import type { ServerContext } from '../context.ts';
import { composeAccountMail } from '../modules/auth/account-mail.ts';
import { decryptSecret } from '../modules/auth/secrets.ts';

const payloadSchema = z.object({ code_hash: z.string(), encrypted_code: z.string() });

/** Mails an invitation or reset code, unless it has become unusable while the job was waiting. */
export async function sendAccountMail({ db, clock, config, mailer }: ServerContext, payload: unknown): Promise<void> {
  const { code_hash, encrypted_code } = payloadSchema.parse(payload);
  const recipient = await db
    .selectFrom('account_codes')
    .innerJoin('users', 'users.id', 'account_codes.user_id')
    .leftJoin('companies', 'companies.id', 'users.company_id')
    .select(['email', 'purpose', 'companies.name as company_name'])
    .where('code_hash', '=', code_hash)
    .where('expires_at', '>', clock.getNow())
    .where('users.active', '=', true)
    .executeTakeFirst();
  if (!recipient || !mailer) return;

  const code = await decryptSecret(config.JWT_SECRET, encrypted_code);
  await mailer.sendMail(composeAccountMail(recipient, code, config.PUBLIC_URL));
}
