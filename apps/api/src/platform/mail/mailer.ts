export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** The link within `text`, which is printed in the terminal when no SMTP server is set. */
  link?: string;
}

export interface Mailer {
  /** Resolves once the mail is accepted for delivery; it never waits for an SMTP server. */
  send(mail: Mail): Promise<void>;
  close(): Promise<void>;
}
