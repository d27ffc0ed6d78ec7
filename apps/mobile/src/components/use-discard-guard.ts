import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirm } from './confirm';

/** Asks before the screen is left while it holds something unsaved. */
export function useDiscardGuard(unsaved: boolean) {
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({ data }) => {
    void confirm({
      title: 'Discard your changes?',
      message: "What you entered here hasn't been saved.",
      action: 'Discard',
      cancel: 'Keep editing',
    }).then((discard) => discard && navigation.dispatch(data.action));
  });
}
