import { openSystemSettings } from '../../native/system-settings';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { toastError } from '../toast';

/** Explains a permission that was denied, and leads to where it can be granted. */
export function PermissionSheet({ message, onClose }: { message: string; onClose: () => void }) {
  function openSettings() {
    onClose();
    openSystemSettings?.().catch(toastError);
  }
  return (
    <Sheet title="Permission needed" onClose={onClose}>
      <Text color="muted">{message}</Text>
      {openSystemSettings && <Button label="Open system settings" onPress={openSettings} />}
    </Sheet>
  );
}
