import { Notice, toastError } from '../../../components';
import { Tray } from '../../../components/media/Tray';
import { describeRefusal } from '../../../components/media/describe-refusal';
import { useAppNavigation } from '../../../navigation/params';
import { useDraft } from '../../../store';
import { ProgressStrip, Strip } from './Strip';

/** A draft's files, how many are ready, and why any were refused. */
export function DraftFiles({ draftId }: { draftId: string }) {
  const navigation = useAppNavigation();
  const { files, refusals, update, removeFile, cancelPreparing } = useDraft(draftId);
  const prepared = files.filter((file) => !file.unprepared).length;
  const stopPreparing = () => void cancelPreparing().catch(toastError);
  return (
    <>
      {refusals.length > 0 && (
        <Strip dismiss={{ label: 'Dismiss', onPress: () => update({ refusals: [] }) }}>
          <Notice tone="error">{refusals.map(describeRefusal).join('\n')}</Notice>
        </Strip>
      )}
      {prepared < files.length && (
        <ProgressStrip
          verb="Preparing"
          done={prepared}
          total={files.length}
          dismiss={{ label: 'Stop preparing', onPress: stopPreparing }}
        />
      )}
      {files.length > 0 && (
        <Strip>
          <Tray
            files={files}
            onOpen={(fileId) => navigation.navigate('Review', { draftId, fileId })}
            onRemove={(fileId) => void removeFile(fileId).catch(toastError)}
          />
        </Strip>
      )}
    </>
  );
}
