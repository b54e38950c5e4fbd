import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, vi } from 'vitest';
import { createSmtpMailer } from '../../src/adapters/mailer.ts';

function decodeQuotedPrintable(message) {
  return message.replace(/=\r\n/g, '').replace(/=3D/g, '=');
}

/** Starts an SMTP server for the calling test file, on a free loopback port that it keeps across restarts. */
export async function startMailServerForFile() {
  const mails = [];
  let smtpServer;

  async function storeMail(stream, session, acknowledge) {
    const text = decodeQuotedPrintable(await readText(stream));
    mails.push({ to: session.envelope.rcptTo[0].address, text, code: text.match(/^\w{4}-\w{4}-\w{4}$/m)?.[0] });
    acknowledge();
  }

  async function startListening(port) {
    smtpServer = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onData: storeMail,
    });
    await once(smtpServer.listen(port, '127.0.0.1'), 'listening');
    return smtpServer.server.address().port;
  }

  const stopListening = () => new Promise((resolve) => smtpServer.close(resolve));
  const getMails = (email) => mails.filter((mail) => mail.to === email);

  const port = await startListening(0);
  afterAll(stopListening);
  return {
    mailer: createSmtpMailer(`smtp://127.0.0.1:${port}`, 'Pourpace <pourpace@example.test>'),
    getMails,
    /** The first mail to `email` whose text contains `content`. */
    waitForMail: (email, content = '') =>
      vi.waitUntil(() => getMails(email).find((mail) => mail.text.includes(content)), { timeout: 40_000 }),
    stop: stopListening,
    restart: () => startListening(port),
  };
}
