import type { Post } from '@pgc/shared';
import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useStore } from 'zustand';
import { referrerOf } from '../../attachments/referrers';
import { Avatar, Icon, Text, Touchable, useHasPassed } from '../../components';
import { Thumbnail } from '../../components/media/Thumbnail';
import { useAppNavigation } from '../../navigation/params';
import { useAccount, useMe } from '../../store';
import { makeStyles } from '../../theme';
import { useStories } from './use-stories';

export function StoryRings({ groupId }: { groupId: string }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const stories = useStories(groupId);
  const add = () => navigation.navigate('NewPost', { groupId, kind: 'story' });
  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      data={stories.items}
      renderItem={({ item }) => <StoryRing story={item} />}
      onEndReached={stories.loadMore}
      ListHeaderComponent={
        <Ring caption="New story" onPress={add}>
          <Icon name="plus" color="accentText" />
        </Ring>
      }
      ListFooterComponent={
        stories.status === 'error' ? (
          <Ring caption="Try again" label="Stories couldn't load." onPress={stories.retry}>
            <Icon name="retry" color="muted" />
          </Ring>
        ) : null
      }
      style={styles.row}
      contentContainerStyle={styles.rings}
    />
  );
}

function StoryRing({ story }: { story: Post }) {
  const navigation = useAppNavigation();
  const {
    author,
    photos: [photo],
  } = story;
  const blocked = useMe().blocked_user_ids.includes(author.id);
  const watched = useStore(useAccount().watchedStories.state, (all) => story.id in all);
  if (useHasPassed(story.expires_at)) return null;

  const name = blocked ? 'Blocked' : author.display_name;
  const open = () => navigation.navigate('Stories', { groupId: story.group_id, postId: story.id });
  const picture = photo ? (
    <Thumbnail photo={photo} referrer={referrerOf.post(story)} />
  ) : (
    <Avatar name={name} of={author} size="tile" />
  );
  return (
    <Ring
      caption={name}
      label={watched ? 'Watched story by' : 'Story by'}
      look={watched || blocked ? 'dim' : 'lit'}
      onPress={open}
    >
      {blocked ? <Icon name="block" color="muted" /> : picture}
    </Ring>
  );
}

interface RingProps {
  caption: string;
  /** What a screen reader says for the picture, before the caption. */
  label?: string;
  look?: 'lit' | 'dim';
  onPress: () => void;
  children: ReactNode;
}

function Ring({ caption, label, look, onPress, children }: RingProps) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.story}>
      <View
        role={label ? 'img' : undefined}
        aria-label={label}
        style={[styles.ring, look && styles[look]]}
      >
        <View style={styles.picture}>{children}</View>
      </View>
      <Text variant="micro" color="muted" align="center" numberOfLines={1} style={styles.caption}>
        {caption}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, line, opacity, size: { avatar }, space, textScale }) => ({
  row: { flexGrow: 0, borderBottomWidth: line.hair, borderColor: colors.rule },
  rings: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  story: { alignItems: 'center', gap: space.xs, padding: space.sm },
  ring: {
    width: avatar.tile,
    height: avatar.tile,
    padding: space.xxs,
    borderRadius: avatar.tile,
    borderWidth: line.bold,
    borderColor: colors.rule,
  },
  lit: { borderColor: colors.accent },
  dim: { opacity: opacity.disabled },
  picture: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.raised,
    borderRadius: avatar.tile,
    overflow: 'hidden',
  },
  caption: { width: avatar.tile * textScale },
}));
