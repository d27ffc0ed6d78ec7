import { extensionOf, formatSize } from '@pgc/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { Text } from '../Text';
import { countOf } from '../wording';
import { isUploaded, type ShownFile } from './Thumbnail';

/** A document's type, name, size and page count, above whatever `children` add. */
export function DocumentFacts({ file, children }: { file: ShownFile; children?: ReactNode }) {
  const styles = useStyles();
  const pages = isUploaded(file) && file.page_count ? `${countOf(file.page_count, 'page')} · ` : '';
  return (
    <View style={styles.facts}>
      <View style={styles.type}>
        <Text variant="micro" color="page" allowFontScaling={false}>
          {extensionOf(file.name).toUpperCase()}
        </Text>
      </View>
      <View style={styles.words}>
        <Text variant="strong" align="left" numberOfLines={2}>
          {file.name}
        </Text>
        <Text variant="caption" color="muted">
          {pages + formatSize(file.size)}
        </Text>
        {children}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  facts: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.sm },
  type: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.text,
  },
  words: { flex: 1 },
}));
