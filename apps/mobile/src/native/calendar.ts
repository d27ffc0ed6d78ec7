// The library that writes calendar files draws a random id, for which Hermes has no source.
import 'react-native-get-random-values';
import { writeFile } from '@dr.pogodin/react-native-fs';
import { openFile } from './open-file';
import { uriOfPath, withScratchFile } from './phone/paths';
import { shareFile } from './share';

/** Hands an iCalendar file to the app that opens such files, or else to the share sheet. */
export const openCalendarFile = (name: string, text: string): Promise<void> =>
  withScratchFile(async (path) => {
    await writeFile(path, text, 'utf8');
    const file = { uri: uriOfPath(path), name, mime: 'text/calendar' };
    const opened = await openFile(file);
    const outcome = opened.status === 'no_app' ? await shareFile(file) : opened;
    if (outcome.status === 'failed') throw new Error(outcome.message);
  });
