import type { Quote } from '@pgc/shared';
import { View } from 'react-native';
import { Text } from '../../components';
import { useMe, usePerson } from '../../store';
import { makeStyles } from '../../theme';

const fileNames = { photo: 'Photo', document: 'Document' };

function wordsOf({ deleted, excerpt, attachment_kind: kind }: Quote): string {
  if (deleted) return 'Message deleted';
  return excerpt || fileNames[kind ?? 'document'];
}

export function QuoteText({ quote }: { quote: Quote }) {
  const styles = useStyles();
  const me = useMe();
  const sender = usePerson(quote.sender_id);
  const blocked = me.blocked_user_ids.includes(quote.sender_id);
  return (
    <View style={styles.quote}>
      <Text variant="caption" color="accentText" align="left" numberOfLines={1} style={styles.name}>
        {quote.sender_id === me.id ? 'You' : sender?.display_name}
      </Text>
      <Text variant="caption" color="muted" numberOfLines={2}>
        {blocked ? 'From someone you blocked' : wordsOf(quote)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, fonts, line, space }) => ({
  quote: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    backgroundColor: colors.wash,
    borderLeftWidth: line.quote,
    borderColor: colors.accentText,
  },
  name: { fontFamily: fonts.semibold },
}));
