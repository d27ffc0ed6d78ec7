import type { WebSocket } from 'ws';

export interface ReceiptOptions {
  /** The least time between two pings. */
  pauseMs: number;
  onReceipt(through: number): void;
}

/**
 * Learns whether notifications have arrived, from a client that does nothing to say so. Every
 * WebSocket answers a ping, and only after reading what was written before it.
 */
export class ReceiptProbe {
  private wanted = 0;
  private asked = 0;
  private isPausing = false;

  constructor(
    socket: WebSocket,
    private readonly ping: (data: string) => void,
    private readonly options: ReceiptOptions,
  ) {
    socket.on('pong', (data) => {
      const through = Number(data.toString());
      if (Number.isInteger(through) && through > 0 && through <= this.asked)
        options.onReceipt(through);
    });
  }

  /** `through` is the time of the notification that has just been written. */
  request(through: number): void {
    this.wanted = Math.max(this.wanted, through);
    if (!this.isPausing) this.ask();
  }

  private ask(): void {
    this.isPausing = this.wanted > this.asked;
    if (!this.isPausing) return;
    this.asked = this.wanted;
    this.ping(String(this.asked));
    setTimeout(() => this.ask(), this.options.pauseMs).unref();
  }
}
