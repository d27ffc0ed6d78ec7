import type { Routes } from '../http/router';
import { accountRoutes } from './accounts';
import { albumRoutes } from './albums';
import { changeRoutes } from './changes';
import { conversationRoutes } from './conversations';
import { groupRoutes } from './groups';
import { invitationRoutes } from './invitations';
import { linkRoutes } from './links';
import { mediaRoutes } from './media';
import { messageRoutes } from './messages';
import { momentRoutes } from './moments';
import { notificationRoutes } from './notifications';
import { peopleRoutes } from './people';
import { planRoutes } from './plans';
import { pollRoutes } from './polls';
import { searchRoutes } from './search';
import { sendingRoutes } from './sending';
import { serverRoutes } from './server';

export const routes: Routes[] = [
  accountRoutes,
  peopleRoutes,
  groupRoutes,
  invitationRoutes,
  momentRoutes,
  planRoutes,
  pollRoutes,
  albumRoutes,
  notificationRoutes,
  changeRoutes,
  conversationRoutes,
  messageRoutes,
  sendingRoutes,
  mediaRoutes,
  linkRoutes,
  searchRoutes,
  serverRoutes,
];
