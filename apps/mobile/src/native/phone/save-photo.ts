import { copyFile } from '@dr.pogodin/react-native-fs';
import { safeFileName } from '@pgc/shared';
import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid, Platform } from 'react-native';
import { z } from 'zod';
import { failed, type Denied, type DeviceFile, type SaveOutcome } from '../outcomes';
import { pathOfUri, uriOfPath, withScratchFile } from './paths';

const denied: Denied = {
  status: 'denied',
  message: 'Access to the photo library is off. Allow it in system settings to save photos.',
};

const AccessError = z.object({ code: z.string().startsWith('E_PHOTO_LIBRARY_AUTH') });

/** From Android 10 on, adding to the gallery needs no permission. iOS asks by itself. */
async function mayWriteToGallery(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version >= 29) return true;
  return (
    (await PermissionsAndroid.request('android.permission.WRITE_EXTERNAL_STORAGE')) === 'granted'
  );
}

export async function savePhoto(file: DeviceFile): Promise<SaveOutcome> {
  try {
    if (!(await mayWriteToGallery())) return denied;
    // Android finds no type for an address with these characters, and the gallery then crashes.
    const name = safeFileName(file.name).replace(/['!~*]/g, '_');
    await withScratchFile(async (path) => {
      await copyFile(pathOfUri(file.uri), path);
      await CameraRoll.saveAsset(uriOfPath(path), { type: 'photo' });
    }, name);
    return { status: 'saved' };
  } catch (error) {
    return AccessError.safeParse(error).success ? denied : failed("This photo couldn't be saved");
  }
}
