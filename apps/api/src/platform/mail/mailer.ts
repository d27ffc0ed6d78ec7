export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** The link within `text`, which is printed in the terminal when no SMTP server is set. */
  link?: string;
  /** Takes a POST from the reader's mail program. */
  unsubscribeUrl?: string;
}

/** One-click unsubscribing, by RFC 8058. */
export const unsubscribeHeaders = ({ unsubscribeUrl }: Mail) =>
  unsubscribeUrl
    ? [
        { key: 'List-Unsubscribe', value: `<${unsubscribeUrl}>` },
        { key: 'List-Unsubscribe-Post', value: 'List-Unsubscribe=One-Click' },
      ]
    : [];

export interface Mailer {
  /** Waits for the SMTP server, so call it from a job. Rejects if a later try may do better. */
  send(mail: Mail): Promise<void>;
  close(): Promise<void>;
}
