import type { Routes } from '../http/router';
import { conversationRoutes } from './conversations';
import { messageRoutes } from './messages';
import { accountRoutes } from './accounts';
import { albumRoutes } from './albums';
import { groupRoutes } from './groups';
import { invitationRoutes } from './invitations';
import { momentRoutes } from './moments';
import { notificationRoutes } from './notifications';
import { peopleRoutes } from './people';
import { planRoutes } from './plans';
import { pollRoutes } from './polls';
import { serverRoutes } from './server';
import { socketRoutes } from './socket';
import { linkRoutes } from './links';
import { mediaRoutes } from './media';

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
  conversationRoutes,
  messageRoutes,
  socketRoutes,
  mediaRoutes,
  linkRoutes,
  serverRoutes,
];
