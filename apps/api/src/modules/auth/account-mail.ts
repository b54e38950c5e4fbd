import { APP_LINK_PATHS, type AccountCodePurpose } from '@pourpace/shared/schemas/auth';
import type { Mail } from '../../adapters/mailer.ts';
import { joinUrl } from './public-pages.ts';

interface CodeRecipient {
  email: string;
  purpose: AccountCodePurpose;
  company_name: string | null;
}

interface MailTexts {
  subject: string;
  introduction: string;
  instruction: string;
  closing: string;
}

function getMailTexts({ email, purpose, company_name }: CodeRecipient): MailTexts {
  if (purpose === 'invitation') {
    return {
      subject: `Join ${company_name} on Pourpace`,
      introduction: `${company_name} has invited you to Pourpace, its app for concrete orders and deliveries.`,
      instruction: 'Open Pourpace, tap "Enter your invitation code" and type:',
      closing: 'The code works once, within 7 days.',
    };
  }
  return {
    subject: 'Reset your Pourpace password',
    introduction: `A new password was requested for ${email}.`,
    instruction: 'Open Pourpace, tap "Forgot password?", then "I have a code", and type:',
    closing: 'The code works once, within an hour. If you did not ask for it, ignore this email.',
  };
}

/** Without `publicUrl`, the mail has the code and no link. */
export function composeAccountMail(recipient: CodeRecipient, code: string, publicUrl: string | undefined): Mail {
  const { subject, introduction, instruction, closing } = getMailTexts(recipient);
  const linkParagraphs = publicUrl
    ? [
        'Or open this link on your phone:',
        joinUrl(publicUrl, `/open/${APP_LINK_PATHS[recipient.purpose]}?code=${code}`),
      ]
    : [];
  return {
    to: recipient.email,
    subject,
    text: [introduction, instruction, code, ...linkParagraphs, closing].join('\n\n'),
  };
}
