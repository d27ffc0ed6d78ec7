import * as fs from '@dr.pogodin/react-native-fs';
import type { FilePiece } from '../ports';
import { tabs } from '../tabs';
import { pathOfKey, uriOfPath, withScratchFile } from './paths';

/** A form part is always a whole file, so a piece has to become one. */
export async function withPieceAsFile<Result>(
  key: string,
  { start, end }: FilePiece,
  post: (uri: string) => Promise<Result>,
): Promise<Result> {
  const whole = pathOfKey(key);
  if (end - start === (await fs.stat(whole)).size) return post(uriOfPath(whole));
  return withScratchFile(async (piece) => {
    // One at a time, since each passes through memory.
    await tabs.exclusively('cut-piece', async () =>
      fs.writeFile(piece, await fs.read(whole, end - start, start, 'base64'), 'base64'),
    );
    return post(uriOfPath(piece));
  });
}
