import { createTransport } from 'nodemailer';

/** Nodemailer's defaults of several minutes would let an unresponsive server block the other jobs. */
const SMTP_TIMEOUT_MS = 30_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(
    { url: smtpUrl, connectionTimeout: SMTP_TIMEOUT_MS, socketTimeout: SMTP_TIMEOUT_MS },
    { from },
  );
  return {
    async sendMail(mail) {
      await transport.sendMail(mail);
    },
  };
}
