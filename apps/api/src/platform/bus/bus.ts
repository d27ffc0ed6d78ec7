/** `frames` are serialised already, so that each is encoded once however many receive it. */
export type BusEvent =
  | { kind: 'to-users'; userIds: readonly string[]; frames: readonly string[] }
  | { kind: 'to-sessions'; sessionIds: readonly string[]; frames: readonly string[] }
  /** Asks these sockets to confirm that they have had the notifications made up to a time. */
  | { kind: 'receipts-wanted'; sessionIds: readonly string[]; through: number }
  | { kind: 'sessions-ended'; sessionIds: readonly string[] }
  /** Raised by the bus itself when this server may have missed events. */
  | { kind: 'interrupted' };

/** Carries events to every server, this one included. It makes things prompt, never correct. */
export interface Bus {
  /** Reaches this server's listeners before it returns. */
  publish(event: BusEvent): void;
  subscribe(listener: (event: BusEvent) => void): void;
  close(): Promise<void>;
}
