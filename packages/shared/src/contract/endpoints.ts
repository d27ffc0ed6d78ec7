import { serverEndpoints } from './server';
import { accountEndpoints } from './accounts';
import { peopleEndpoints } from './people';
import { groupEndpoints } from './groups';
import { conversationEndpoints } from './conversations';
import { messageEndpoints } from './messages';
import { mediaEndpoints } from './media';
import { linkEndpoints } from './links';
import { sharedItemEndpoints } from './shared-items';
import { momentEndpoints } from './moments';
import { planEndpoints } from './plans';
import { pollEndpoints } from './polls';
import { albumEndpoints } from './albums';
import { notificationEndpoints } from './notifications';

export const endpoints = {
  ...serverEndpoints,
  ...accountEndpoints,
  ...peopleEndpoints,
  ...groupEndpoints,
  ...conversationEndpoints,
  ...messageEndpoints,
  ...mediaEndpoints,
  ...linkEndpoints,
  ...sharedItemEndpoints,
  ...momentEndpoints,
  ...planEndpoints,
  ...pollEndpoints,
  ...albumEndpoints,
  ...notificationEndpoints,
};
