import { Attachment } from '@pgc/shared';
import { useState } from 'react';
import type { SentFile } from '../../attachments/sent-file';
import { Action } from '../../components/ActionBar';
import { useAppNavigation } from '../../navigation/params';
import { AddToAlbumSheet } from '../albums/AddToAlbumSheet';

interface PassOnActionsProps {
  files: SentFile[];
  /** Offers "Add to album", among this group's albums. */
  albumGroupId?: string;
}

/** Forward and "Add to album", for an action bar. */
export function PassOnActions({ files, albumGroupId }: PassOnActionsProps) {
  const navigation = useAppNavigation();
  const [forAlbum, setForAlbum] = useState<string[] | null>(null);
  const disabled = files.length === 0;

  function forward() {
    // Parsing leaves out who sent each file, and with what words.
    const attachments = files.map((file) => Attachment.parse(file));
    navigation.navigate('Forward', { body: '', attachments });
  }

  return (
    <>
      <Action icon="forwardMessage" label="Forward" disabled={disabled} onPress={forward} />
      {albumGroupId && (
        <Action
          icon="album"
          label="Add to album"
          disabled={disabled}
          onPress={() => setForAlbum(files.map(({ id }) => id))}
        />
      )}
      {albumGroupId && forAlbum && (
        <AddToAlbumSheet
          groupId={albumGroupId}
          photoIds={forAlbum}
          onClose={() => setForAlbum(null)}
        />
      )}
    </>
  );
}
