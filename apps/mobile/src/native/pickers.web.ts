import { toPickedFiles } from './browser/blob-uris';
import { listen } from './browser/listen';
import { postponeReload } from './browser/page-life';
import type { PickOutcome } from './outcomes';
import type * as Phone from './pickers';

const PHOTO_TYPES = 'image/jpeg,image/png,image/webp,image/heic,image/heif,.heic,.heif';

function chooseFiles(
  options: Partial<Pick<HTMLInputElement, 'accept' | 'capture' | 'multiple'>>,
): Promise<PickOutcome> {
  const input = Object.assign(
    document.createElement('input'),
    { type: 'file', hidden: true },
    options,
  );
  return new Promise((resolve) => {
    const allowReload = postponeReload();
    function finish() {
      const files = toPickedFiles(input.files ?? []);
      input.remove();
      allowReload();
      resolve(files.length > 0 ? { status: 'picked', files } : { status: 'cancelled' });
    }
    listen(input, { change: finish, cancel: finish });
    // Safari reports nothing from an input that is outside the page.
    document.body.append(input);
    input.click();
  });
}

/** A browser's picker knows only "one" and "many", so the caller may get more than `limit`. */
export const pickPhotos: typeof Phone.pickPhotos = (limit) =>
  chooseFiles({ accept: PHOTO_TYPES, multiple: limit !== 1 });

export const takePhoto: typeof Phone.takePhoto = () =>
  chooseFiles({ accept: 'image/*', capture: 'environment' });

export const pickDocuments: typeof Phone.pickDocuments = () => chooseFiles({ multiple: true });
