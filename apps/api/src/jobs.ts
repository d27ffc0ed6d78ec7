import { forgetLapsed } from './features/accounts/clean-up';
import { eraseAccounts } from './features/accounts/erasure';
import { mailResetLink } from './features/accounts/passwords';
import { expireProbeAccount } from './features/accounts/probe-account';
import { mailVerificationLink } from './features/accounts/sign-up';
import type { Job } from './features/job';
import { sendMail } from './features/mail/send-mail';
import { addPreview } from './features/media/documents';
import { eraseBlobs } from './features/media/loose-blobs';
import { sweepFiles } from './features/media/sweep';
import { fetchLinkCards } from './features/messages/link-cards';
import { expireStories } from './features/moments/expire-stories';
import { notify } from './features/notifications/notify';
import { mailUnread } from './features/notifications/unread-mail';
import { indexDocuments } from './features/search/index-documents';
import { indexMessages } from './features/search/index-messages';

/** Every kind of job that a server runs. */
export const jobs: Job<unknown>[] = [
  sendMail,
  mailVerificationLink,
  mailResetLink,
  notify,
  mailUnread,
  fetchLinkCards,
  eraseBlobs,
  expireProbeAccount,
  eraseAccounts,
  forgetLapsed,
  expireStories,
  sweepFiles,
  addPreview,
  indexMessages,
  indexDocuments,
];
