import { errorCodes, isErrorWithCode, saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { BatchFile, BatchOutcome, Destination } from './file-batch';
import { failed, type DeviceFile } from './outcomes';
import { namedCopies } from './phone/named-copy';
import { uriOfPath } from './phone/paths';
import { savePhoto } from './phone/save-photo';
import { shareFiles } from './share';

const couldNotSave = failed("This couldn't be saved");

async function askWhereToSave(documents: DeviceFile[]): Promise<BatchOutcome> {
  const [first, second] = documents;
  if (!first) return { status: 'saved' };
  // Android's dialog takes one file. Its share sheet takes many, and lists the file managers.
  if (second && Platform.OS === 'android') return shareFiles(documents);
  try {
    const results = await saveDocuments({
      sourceUris: (await namedCopies(documents)).map(uriOfPath),
      fileName: first.name,
      mimeType: first.mime,
      copy: true,
    });
    return results.some(({ error }) => error) ? couldNotSave : { status: 'saved' };
  } catch (error) {
    const cancelled = isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
    return cancelled ? { status: 'cancelled' } : couldNotSave;
  }
}

/** Photos go to the camera roll as they arrive, and documents where the person chooses. */
export const saveFiles: Destination = async (first, rest) => {
  const documents = [];
  for (let file: BatchFile | null = first; file; file = await rest.next()) {
    if (file.mime.startsWith('image/')) {
      const outcome = await savePhoto(file);
      if (outcome.status === 'denied' || rest.count === 1) return outcome;
      await file.finish(outcome.status === 'saved' ? 'taken' : 'refused');
    } else {
      documents.push(file);
    }
  }
  return askWhereToSave(documents);
};
