import { endpoints } from '@pgc/shared';
import { SwitchRow, toastError } from '../../components';
import { useEndpointMutation, usePreferences, useWantsLinkPreviews } from '../../store';

export function LinkPreviewsRow() {
  const wanted = useWantsLinkPreviews();
  const preferences = usePreferences();
  const { run, pendingInput } = useEndpointMutation(endpoints.updateMe);

  async function choose(link_previews: boolean) {
    await run({ body: { link_previews } });
    // The choice replaces any that the device still held.
    preferences.update({ linkPreviews: true });
  }

  return (
    <SwitchRow
      icon="link"
      title="Link previews"
      subtitle="Your server fetches a card for links you send, from any device"
      value={pendingInput?.body.link_previews ?? wanted}
      onChange={(on) => void choose(on).catch(toastError)}
    />
  );
}
