import type { Target } from '@pgc/shared';
import { CommonActions, StackActions } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppNavigation } from './params';

interface ChatPlace {
  conversation_id: string;
  group_id: string | null;
  seq?: number;
}

/** Opens a chat, going back to it if it is already open further down the stack. */
export function useOpenChat() {
  const navigation = useAppNavigation();
  return useCallback(
    ({ conversation_id: conversationId, group_id: groupId, seq }: ChatPlace) => {
      const place = seq === undefined ? {} : { seq };
      if (groupId)
        navigation.navigate('Group', { groupId, screen: 'Chat', params: place }, { pop: true });
      else navigation.navigate('Direct', { conversationId, ...place }, { pop: true });
    },
    [navigation],
  );
}

/** Opens what a notification or an Activity row is about. */
export function useOpenTarget() {
  const navigation = useAppNavigation();
  const openChat = useOpenChat();
  return useCallback(
    (target: Target) =>
      target.kind === 'message' ? openChat(target) : navigation.dispatch(actionFor(target)),
    [navigation, openChat],
  );
}

/** A chat's notification stands for all its unread messages, so it opens at the first of them. */
export function useOpenNotification() {
  const openChat = useOpenChat();
  const openTarget = useOpenTarget();
  return useCallback(
    (target: Target) =>
      target.kind === 'message' && !target.mention
        ? openChat({ ...target, seq: undefined })
        : openTarget(target),
    [openChat, openTarget],
  );
}

function actionFor(target: Exclude<Target, { kind: 'message' }>) {
  switch (target.kind) {
    case 'post':
      return StackActions.push('Moment', { postId: target.id });
    case 'plan':
      return StackActions.push('Plan', { planId: target.id });
    case 'poll':
      return StackActions.push('Poll', { pollId: target.id });
    case 'group':
      // Pushing a group that is open further down would move its screen to the top.
      return CommonActions.navigate(
        'Group',
        { groupId: target.group_id, screen: 'Chat' },
        { pop: true },
      );
    case 'join_requests':
      return StackActions.push('JoinRequests', { groupId: target.group_id });
  }
}
