import { StackActions } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { isolate, toast } from '../../components';
import { useAppNavigation } from '../../navigation/params';
import { useAccount } from '../../store';

const notices = {
  deleted: (name: string) => `${name} was deleted`,
  left: (name: string) => `You're no longer in ${name}`,
  // A device that was offline learns only that the group is gone from its list.
  unknown: (name: string) => `${name} is no longer available`,
};

/** Once the group's name is gone, says why, and closes whatever of the group is open. */
export function useCloseWhenLost(groupId: string, name: string | undefined) {
  const navigation = useAppNavigation();
  const { socket, userId } = useAccount();
  const cause = useRef<keyof typeof notices>('unknown');
  useEffect(
    () =>
      socket.onFrame((frame) => {
        if (
          frame.type === 'member.removed' &&
          frame.group_id === groupId &&
          frame.user_id === userId
        )
          cause.current = frame.group_deleted ? 'deleted' : 'left';
      }),
    [socket, groupId, userId],
  );

  const shownName = useRef(name);
  useEffect(() => {
    if (shownName.current && !name) {
      toast(notices[cause.current](isolate(shownName.current)));
      navigation.dispatch(StackActions.popToTop());
    }
    shownName.current = name;
  }, [name, navigation]);
}
