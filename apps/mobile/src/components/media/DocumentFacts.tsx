import { extensionOf } from '@pgc/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../../theme';
import { Text } from '../Text';
import type { ShownFile } from './Thumbnail';
import { cutInTheMiddle, describeExtent, documentTypeOf } from './document-wording';

interface DocumentFactsProps {
  file: ShownFile;
  /** Drawn above the type. */
  thumbnail?: ReactNode;
  /** Stands under the size. Both leave room for a button beside them. */
  status?: ReactNode;
}

/** A document's type, name, size and number of pages. */
export function DocumentFacts({ file, thumbnail, status }: DocumentFactsProps) {
  const styles = useStyles();
  const type = documentTypeOf(file);
  const backgroundColor = useTheme().colors[type];
  return (
    <View style={styles.facts}>
      <View style={[styles.type, { backgroundColor }]}>
        {thumbnail ? <View style={styles.thumbnail}>{thumbnail}</View> : null}
        <Text variant="micro" color="paper" allowFontScaling={false}>
          {extensionOf(file.name).toUpperCase()}
        </Text>
      </View>
      <View style={styles.words}>
        <Text variant="strong" align="left" numberOfLines={status === undefined ? 2 : undefined}>
          {cutInTheMiddle(file.name, status === undefined ? 'short' : 'long')}
        </Text>
        <View style={status !== undefined && styles.besideButton}>
          <Text variant="caption" color="muted">
            {describeExtent(file)}
          </Text>
          {status}
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, largeText, size, space }) => ({
  facts: {
    padding: space.sm,
    ...(largeText
      ? { gap: space.xs }
      : { flexDirection: 'row', alignItems: 'center', gap: space.md }),
  },
  type: {
    width: size.target,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  thumbnail: { width: size.target, height: size.target, backgroundColor: colors.paper },
  words: largeText ? {} : { flex: 1 },
  besideButton: { paddingRight: size.target - space.sm },
}));
