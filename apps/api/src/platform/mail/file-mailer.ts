import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { unsubscribeHeaders, type Mailer } from './mailer';

interface FileMailerOptions {
  folder: string;
  scratchDir: string;
  from: string;
  print: (line: string) => void;
}

/** The text is saved as it is, not quoted-printable, so that its link can be copied from the file. */
export async function openFileMailer(options: FileMailerOptions): Promise<Mailer> {
  const { folder, scratchDir, from, print } = options;
  await mkdir(folder, { recursive: true });
  let lastStamp = 0;

  return {
    async send(mail) {
      const { to, subject, text, link } = mail;
      const headers = [
        `From: ${from}`,
        `To: ${to}`,
        `Subject: ${subject}`,
        `Date: ${new Date().toUTCString()}`,
        ...unsubscribeHeaders(mail).map(({ key, value }) => `${key}: ${value}`),
        'MIME-Version: 1.0',
        'Content-Type: text/plain; charset=utf-8',
        'Content-Transfer-Encoding: 8bit',
      ].map((header) => header.replace(/\p{Cc}/gu, ' '));

      // Names sort in the order of sending, also within one millisecond.
      lastStamp = Math.max(Date.now(), lastStamp + 1);
      const name = `${lastStamp}-${randomUUID()}.eml`;
      await writeFile(
        join(scratchDir, name),
        [...headers, '', ...text.split('\n'), ''].join('\r\n'),
      );
      await rename(join(scratchDir, name), join(folder, name));
      print(`Mail for ${to}: ${subject}${link ? `\n  ${link}` : ''}`);
    },
    close: () => Promise.resolve(),
  };
}
