import { useEffect, useImperativeHandle, useState, type Ref } from 'react';
import { FlatList } from 'react-native';
import { Pending, Text } from '../../components';
import type { Reader, Zoomable } from '../../native/reader';
import { makeStyles, useTheme } from '../../theme';
import { toBlocks } from './text-blocks';

const ZOOM = { least: 0.64, most: 3 };

export function TextDocument({
  reader,
  uri,
  ref,
}: {
  reader: Reader;
  uri: string;
  ref: Ref<Zoomable>;
}) {
  const styles = useStyles();
  const { fontSize, lineHeight } = useTheme().type.body;
  const [{ blocks, error }, setRead] = useState<{ blocks?: string[]; error?: unknown }>({});
  const [zoom, setZoom] = useState(1);

  useImperativeHandle(ref, () => ({
    zoomBy: (factor) => setZoom((now) => Math.min(ZOOM.most, Math.max(ZOOM.least, now * factor))),
  }));
  useEffect(() => {
    reader.readText(uri).then(
      (text) => setRead({ blocks: toBlocks(text.replace(/\r\n?/g, '\n')) }),
      (failure: unknown) => setRead({ error: failure }),
    );
  }, [reader, uri]);

  if (!blocks) return <Pending error={error} />;
  const lettering = { fontSize: fontSize * zoom, lineHeight: lineHeight * zoom };
  return (
    <FlatList
      role="document"
      aria-label="Text"
      tabIndex={0}
      data={blocks}
      extraData={zoom}
      renderItem={({ item }) => (
        <Text selectable style={lettering}>
          {item}
        </Text>
      )}
      style={styles.sheet}
      contentContainerStyle={styles.margins}
    />
  );
}

const useStyles = makeStyles(({ colors, line, size, space }) => ({
  sheet: { borderBottomWidth: line.hair, borderColor: colors.rule },
  margins: { width: '100%', maxWidth: size.textPage, alignSelf: 'center', padding: space.lg },
}));
