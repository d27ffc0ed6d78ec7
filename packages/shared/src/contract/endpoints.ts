import { accountEndpoints } from './accounts';
import { albumEndpoints } from './albums';
import { changeEndpoints } from './changes';
import { conversationEndpoints } from './conversations';
import { groupEndpoints } from './groups';
import { linkEndpoints } from './links';
import { mediaEndpoints } from './media';
import { messageEndpoints } from './messages';
import { momentEndpoints } from './moments';
import { notificationEndpoints } from './notifications';
import { peopleEndpoints } from './people';
import { planEndpoints } from './plans';
import { pollEndpoints } from './polls';
import { searchEndpoints } from './search';
import { serverEndpoints } from './server';
import { sharedItemEndpoints } from './shared-items';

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
  ...searchEndpoints,
  ...momentEndpoints,
  ...planEndpoints,
  ...pollEndpoints,
  ...albumEndpoints,
  ...notificationEndpoints,
  ...changeEndpoints,
};
