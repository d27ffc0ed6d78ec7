import { View } from 'react-native';
import { Icon, Text } from '../../../components';
import { makeStyles } from '../../../theme';

export function ForwardedMark() {
  return (
    <View style={useStyles().mark}>
      <Icon name="forwardMessage" color="muted" size="small" />
      <Text variant="caption" color="muted">
        Forwarded
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingTop: space.xxs,
  },
}));
