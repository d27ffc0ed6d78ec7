export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** The link within `text`, which is printed in the terminal when no SMTP server is set. */
  link?: string;
}

export interface Mailer {
  /** Waits for the SMTP server, so call it from a job. Rejects if a later try may do better. */
  send(mail: Mail): Promise<void>;
  close(): Promise<void>;
}
