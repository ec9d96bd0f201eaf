import { createTransport } from 'nodemailer';
import { SECOND } from '@rental/domain';

export interface Mail {
  /** Becomes its Message-ID, by which mail servers and programs drop a second copy. */
  id?: string;
  to: string;
  subject: string;
  text: string;
  /** Where a mail program sends a POST to stop such mail with one click (RFC 8058). */
  unsubscribeUrl?: string | null;
}

export type Mailer = (mail: Mail) => Promise<void>;

/** Short enough for the app, which waits 10 s, to hear why no mail is coming. */
const SMTP_TIMEOUT = 7 * SECOND;

const THIS_COMPUTER = ['localhost', '127.0.0.1', '[::1]'];

const passwordLeavesComputer = ({ password, hostname }: URL) =>
  password !== '' && !THIS_COMPUTER.includes(hostname);

export const smtpTransport = (url: string) =>
  createTransport({
    url,
    requireTLS: passwordLeavesComputer(new URL(url)) || undefined,
    dnsTimeout: SMTP_TIMEOUT,
    connectionTimeout: SMTP_TIMEOUT,
    greetingTimeout: SMTP_TIMEOUT,
    socketTimeout: SMTP_TIMEOUT,
  });

export function smtpMailer(url: string, from: string): Mailer {
  const transport = smtpTransport(url);
  const host = /@([\w.-]+)\W*$/.exec(from)?.[1] ?? 'localhost';
  return async ({ id, unsubscribeUrl, ...mail }) => {
    await transport.sendMail({
      from,
      messageId: id && `<${id}@${host}>`,
      ...mail,
      ...(unsubscribeUrl && {
        list: { unsubscribe: unsubscribeUrl },
        headers: { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
      }),
    });
  };
}

export const terminalMailer: Mailer = ({ to, subject, text }) => {
  console.log(`\nMail to ${to}\n${subject}\n\n${text}\n`);
  return Promise.resolve();
};
