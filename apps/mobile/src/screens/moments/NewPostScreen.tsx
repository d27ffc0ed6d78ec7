import { endpoints } from '@pgc/shared';
import { useState } from 'react';
import { describeError } from '../../api/request-error';
import {
  ActionScreen,
  Button,
  countOf,
  Notice,
  TextField,
  toast,
  toastError,
} from '../../components';
import { useFilePicker } from '../../components/media/use-file-picker';
import type { ScreenProps } from '../../navigation/params';
import { draftIds } from '../../outbox/draft';
import { photoLimitOf } from '../../outbox/jobs/post';
import { useDraft } from '../../store';
import { DraftFiles } from '../chat/composer/DraftFiles';

const kinds = {
  update: { title: 'New post', addLabel: 'Add photos', hint: undefined },
  story: {
    title: 'New story',
    addLabel: 'Add a photo',
    hint: 'A story is removed after 24 hours.',
  },
};

/** Its contents are a draft, so they are still there after Back or a restart. */
export function NewPostScreen({ navigation, route }: ScreenProps<'NewPost'>) {
  const kind = route.params.kind === 'story' ? 'story' : 'update';
  const { title, addLabel, hint } = kinds[kind];
  const draftId = draftIds.post(route.params.groupId, kind);
  const draft = useDraft(draftId);
  const [problem, setProblem] = useState<{ ofText?: string; ofSending?: string }>({});
  const room = photoLimitOf(kind) - draft.files.length;

  const picker = useFilePicker({
    title: addLabel,
    photoLimit: room,
    onPicked(files) {
      if (files.length > room) {
        toast(`There is room for ${countOf(room, 'photo')}, so the rest were left out`);
      }
      setProblem({});
      draft.addFiles(files.slice(0, room)).catch(toastError);
    },
  });

  function post() {
    const photo_ids = draft.files.slice(0, 1).map(({ id }) => id);
    const { error } = endpoints.createPost.body.safeParse({ kind, text: draft.text, photo_ids });
    setProblem({ ofText: error?.issues[0]?.message });
    if (error) return;
    draft.send().then(
      () => navigation.goBack(),
      (cause) => setProblem({ ofSending: describeError(cause) }),
    );
  }

  return (
    <ActionScreen
      title={title}
      actions={
        <>
          {problem.ofSending && <Notice tone="error">{problem.ofSending}</Notice>}
          <Button label="Post" onPress={post} />
        </>
      }
    >
      <TextField
        label="Text"
        placeholder="what's new?"
        hint={hint}
        error={problem.ofText}
        multiline
        value={draft.text}
        onChangeText={(text) => {
          setProblem({});
          draft.update({ text });
        }}
      />
      <DraftFiles draftId={draftId} />
      {room > 0 && (
        <Button label={addLabel} icon="photo" variant="outline" onPress={picker.choose} />
      )}
      {picker.sheet}
    </ActionScreen>
  );
}
