import { useState } from 'react';
import type { PickOutcome } from '../../native/outcomes';
import { pickDocuments, pickPhotos, takePhoto } from '../../native/pickers';
import type { PickedFile } from '../../native/ports';
import { formatSize, limits } from '@pgc/shared';
import { OptionRow } from '../OptionRow';
import { Sheet } from '../Sheet';
import { toast, toastError } from '../toast';
import { PermissionSheet } from './PermissionSheet';

interface FilePickerOptions {
  title: string;
  photoLimit?: number;
  withDocuments?: boolean;
  onPicked: (files: PickedFile[]) => void;
}

/** Asks where files should come from and opens that picker. Render `sheet` anywhere. */
export function useFilePicker({ title, photoLimit, withDocuments, onPicked }: FilePickerOptions) {
  const [asking, setAsking] = useState(false);
  const [denial, setDenial] = useState<string | null>(null);

  function pickWith(picker: () => Promise<PickOutcome>) {
    setAsking(false);
    picker().then((outcome) => {
      if (outcome.status === 'picked') onPicked(outcome.files);
      if (outcome.status === 'denied') setDenial(outcome.message);
      if (outcome.status === 'failed') toast(outcome.message);
    }, toastError);
  }
  const openCamera = () => pickWith(takePhoto);

  const sheet = denial ? (
    <PermissionSheet message={denial} onClose={() => setDenial(null)} />
  ) : (
    asking && (
      <Sheet title={title} onClose={() => setAsking(false)}>
        <OptionRow
          icon="photo"
          title="Gallery"
          subtitle="Location data is removed"
          onPress={() => pickWith(() => pickPhotos(photoLimit))}
        />
        <OptionRow icon="camera" title="Camera" subtitle="Take a photo now" onPress={openCamera} />
        {withDocuments && (
          <OptionRow
            icon="file"
            title="Document"
            subtitle={`PDF, DOCX, XLSX, PPTX or TXT · up to ${formatSize(limits.uploadBytes)}`}
            onPress={() => pickWith(pickDocuments)}
          />
        )}
      </Sheet>
    )
  );
  return { choose: () => setAsking(true), openCamera, sheet };
}
