import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

export type Mail = { to: string; subject: string; text: string };
export type SendMail = (mail: Mail) => Promise<void>;

/** Within the 15 seconds that the app waits for a reply. */
const TIMEOUT_MS = 10_000;

export function smtpMailer({ SMTP_URL, MAIL_FROM }: Settings): SendMail {
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return async (mail) => {
    await transport.sendMail({ from: MAIL_FROM, ...mail });
  };
}
