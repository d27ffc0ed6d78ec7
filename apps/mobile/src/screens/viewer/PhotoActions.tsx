import { useState } from 'react';
import { toast, toastError } from '../../components';
import { Action, ActionBar } from '../../components/ActionBar';
import { PermissionSheet } from '../../components/media/PermissionSheet';
import { offerFile } from '../../components/media/offer-file';
import type { DeviceFile } from '../../native/outcomes';
import { savePhoto } from '../../native/save-photo';
import { useAccount } from '../../store';
import { AddToAlbumSheet } from '../albums/AddToAlbumSheet';
import type { ViewedPhoto, ViewerAction, ViewerSource } from './use-viewer';

interface PhotoActionsProps {
  source: ViewerSource;
  photo: ViewedPhoto;
  index: number;
}

export function PhotoActions({ source, photo, index }: PhotoActionsProps) {
  const { fileCache } = useAccount();
  const [denial, setDenial] = useState<string | null>(null);
  const [forAlbum, setForAlbum] = useState<string | null>(null);
  const { albumGroupId } = source;

  async function withFullSize(act: (file: DeviceFile) => Promise<void>) {
    const { url, name, mime, referrer } = photo;
    const loaded = await fileCache.load({ url, referrer, attachment: photo });
    if (loaded.status === 'ready') await act({ uri: loaded.uri, name, mime });
    if (loaded.status === 'failed') toast(loaded.message);
  }

  async function save(file: DeviceFile) {
    const outcome = await savePhoto(file);
    if (outcome.status === 'denied') setDenial(outcome.message);
    else toast(outcome.status === 'saved' ? 'Photo saved' : outcome.message);
  }

  return (
    <ActionBar>
      <Action
        icon="download"
        label="Save"
        onPress={() => void withFullSize(save).catch(toastError)}
      />
      <Action
        icon="share"
        label="Share"
        onPress={() => void withFullSize(offerFile).catch(toastError)}
      />
      {albumGroupId && (
        <Action icon="album" label="Add to album" onPress={() => setForAlbum(photo.id)} />
      )}
      {source.actionsFor?.(index).map((action) => (
        <Action key={action.label} {...action} />
      ))}
      {denial && <PermissionSheet message={denial} onClose={() => setDenial(null)} />}
      {albumGroupId && forAlbum && (
        <AddToAlbumSheet
          groupId={albumGroupId}
          photoIds={[forAlbum]}
          onClose={() => setForAlbum(null)}
        />
      )}
    </ActionBar>
  );
}
