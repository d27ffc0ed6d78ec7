import { endpoints, limits } from '@pgc/shared';
import { referrerOf } from '../../../attachments/referrers';
import { useSettled } from '../../../components';
import { hasCard, LinkCard } from '../../../components/media/LinkCard';
import { firstLink } from '../../../outbox/draft';
import { useConnection, useDraft, useEndpoint, useWantsLinkPreviews } from '../../../store';
import { Strip } from './Strip';

/** The card that the draft's first link will get, while it can still be turned down. */
export function DraftPreview({ conversationId }: { conversationId: string }) {
  const { text, dismissedPreviewUrl, update } = useDraft(conversationId);
  const linkPreviews = useWantsLinkPreviews();
  const { offline } = useConnection();
  const url = firstLink(text);
  const isSettled = useSettled(url) === url;
  const isWanted = linkPreviews && isSettled && !offline && url !== dismissedPreviewUrl;
  const { data: link } = useEndpoint(
    endpoints.previewLink,
    url && url.length <= limits.url && isWanted ? { body: { url } } : null,
  );

  if (!link || !hasCard(link)) return null;
  const dismiss = () => update({ dismissedPreviewUrl: url });
  return (
    <Strip dismiss={{ label: 'Remove preview', onPress: dismiss }}>
      <LinkCard link={link} referrer={referrerOf.draft(conversationId)} compact />
    </Strip>
  );
}
