import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import { lightFormat } from 'date-fns';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { failed, type PickOutcome } from './outcomes';
import { MADE_UP_NAME } from './phone/temporary-copies';

const NO_LIMIT = 0;

/** The picker names every photo on iOS, and the camera's on Android, by a random id. */
function readableName(name: string, index: number): string {
  const time = lightFormat(new Date(), 'yyyy-MM-dd HH.mm.ss');
  return name.replace(MADE_UP_NAME, `Photo ${time}${index > 0 ? ` (${index + 1})` : ''}.`);
}

function toOutcome(response: ImagePickerResponse, source: 'camera' | 'photo library'): PickOutcome {
  if (response.errorCode === 'permission') {
    return {
      status: 'denied',
      message: `Access to the ${source} is off. Allow it in system settings to add photos.`,
    };
  }
  if (response.errorCode) return failed(`The ${source} isn't available`);
  const files = (response.assets ?? []).flatMap(({ uri, fileName, fileSize }, index) =>
    uri
      ? [{ uri, name: fileName ? readableName(fileName, index) : null, size: fileSize ?? null }]
      : [],
  );
  return files.length > 0 ? { status: 'picked', files } : { status: 'cancelled' };
}

export async function pickPhotos(limit: number = NO_LIMIT): Promise<PickOutcome> {
  const response = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: limit,
    // Photos are compressed afterwards, one at a time, so the picker need not convert them.
    assetRepresentationMode: 'current',
  });
  return toOutcome(response, 'photo library');
}

export async function takePhoto(): Promise<PickOutcome> {
  return toOutcome(await launchCamera({ mediaType: 'photo' }), 'camera');
}

/** Offers every file: providers often mislabel types, and ours is decided from the bytes. */
export async function pickDocuments(): Promise<PickOutcome> {
  try {
    const picked = await pick({ mode: 'import', allowMultiSelection: true });
    return { status: 'picked', files: picked.map(({ uri, name, size }) => ({ uri, name, size })) };
  } catch (error) {
    const cancelled = isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
    return cancelled ? { status: 'cancelled' } : failed("The file picker isn't available");
  }
}
