import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createTransport } from 'nodemailer';

import type { Settings } from './settings';

export interface Letter {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(userId: string, letter: Letter): Promise<void>;
  /** Removes whatever this server keeps of the user's mail. */
  forget(userId: string): Promise<void>;
}

/** With no SMTP server, each user's latest letter is a text file for the operator to pass on. */
export function createMailer(
  { SMTP_URL, MAIL_FROM, DATA_DIR }: Settings,
  log: (line: string) => void,
): Mailer {
  const transport = SMTP_URL && createTransport(SMTP_URL);
  const folder = join(DATA_DIR, 'mail');
  const fileOf = (userId: string): string => join(folder, `${userId}.txt`);
  return {
    async send(userId, { to, subject, text }) {
      if (transport) {
        await transport.sendMail({ from: MAIL_FROM, to: { name: '', address: to }, subject, text });
        return;
      }
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await writeFile(fileOf(userId), `To: ${to}\nSubject: ${subject}\n\n${text}\n`, {
        mode: 0o600,
      });
      log(`SMTP_URL is not set, so a mail was written to ${fileOf(userId)}`);
    },
    forget: (userId) => rm(fileOf(userId), { force: true }),
  };
}
