import type { Mailer } from '../../apps/api/src/adapters/mailer.ts';

export const consoleMailer: Mailer = {
  sendMail: async ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n${text}\n`),
};
