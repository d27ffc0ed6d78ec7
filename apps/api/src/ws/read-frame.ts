import { ClientFrame } from '@pgc/shared';
import { z } from 'zod';
import { parseInput } from '../http/input';
import { ApiError, invalid } from '../platform/errors';

export interface ReadFrame {
  frame: ClientFrame | ApiError;
  /** Known even for a frame that is not valid, so that its sender learns which send failed. */
  clientId?: string;
}

const LONGEST_ECHOED_ID = 100;
const CompiledFrame = z.compile(ClientFrame, { strict: true });

export function readFrame(text: string): ReadFrame {
  let clientId: string | undefined;
  try {
    const json = JSON.parse(text) as { client_id?: unknown } | null;
    if (typeof json?.client_id === 'string') clientId = json.client_id.slice(0, LONGEST_ECHOED_ID);
    return { clientId, frame: parseInput(CompiledFrame, json) };
  } catch (error) {
    const frame = error instanceof ApiError ? error : invalid('The frame is not valid JSON');
    return { clientId, frame };
  }
}
