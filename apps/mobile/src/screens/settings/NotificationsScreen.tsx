import { NotificationType } from '@pgc/shared';
import {
  AppBar,
  Avatar,
  Loaded,
  PagedList,
  Screen,
  SectionLabel,
  SwitchRow,
} from '../../components';
import { useConversations } from '../../store';
import { useNotificationPrefs } from './use-notification-prefs';

const TITLE = 'Notifications';
const typeNames: Record<NotificationType, string> = {
  messages: 'Messages',
  mentions: 'Mentions',
  moments: 'Moments',
  plans: 'Plans',
  polls: 'Polls',
};

export function NotificationsScreen() {
  const { prefs: data, setSwitches, setMuted, ...query } = useNotificationPrefs();
  const chats = useConversations('group');
  return (
    <Loaded title={TITLE} query={{ ...query, data }}>
      {(prefs) => (
        <Screen>
          <AppBar title={TITLE} />
          <PagedList
            list={chats}
            header={
              <>
                <SwitchRow
                  title="Allow notifications"
                  subtitle="On all your devices"
                  value={prefs.enabled}
                  onChange={(enabled) => setSwitches({ enabled })}
                />
                <SwitchRow
                  title="Email me when I miss something"
                  subtitle={
                    prefs.unread_mail_offered
                      ? 'Only a count and a link, at most daily while you are away'
                      : "Your server isn't set up to send these"
                  }
                  disabled={!prefs.enabled}
                  value={prefs.unread_mail}
                  onChange={(unread_mail) => setSwitches({ unread_mail })}
                />
                <SectionLabel>Tell me about</SectionLabel>
                {NotificationType.options.map((type) => (
                  <SwitchRow
                    key={type}
                    title={typeNames[type]}
                    disabled={!prefs.enabled}
                    value={prefs[type]}
                    onChange={(on) => setSwitches({ [type]: on })}
                  />
                ))}
                {chats.items.length > 0 && <SectionLabel>Mute a group</SectionLabel>}
              </>
            }
            renderItem={({ group }) => {
              if (!group) return null;
              const muted = prefs.muted_group_ids.includes(group.id);
              return (
                <SwitchRow
                  title={group.name}
                  label={`Mute ${group.name}`}
                  subtitle={muted ? 'Muted, mentions too' : 'Not muted'}
                  leading={<Avatar name={group.name} of={group} />}
                  value={muted}
                  onChange={(on) => setMuted(group.id, on)}
                />
              );
            }}
            empty={null}
          />
        </Screen>
      )}
    </Loaded>
  );
}
