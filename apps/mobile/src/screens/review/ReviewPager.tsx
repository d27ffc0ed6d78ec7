import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { LocalFile } from '../../attachments/local-file';
import { referrerOf } from '../../attachments/referrers';
import { DocumentCard } from '../../components/media/DocumentCard';
import { LocalPhoto } from '../../components/media/LocalPhoto';
import { aspectRatioOf, fitInside, type Size } from '../../components/media/grid-layout';
import { useUploadedCopy } from '../../store';
import { makeStyles } from '../../theme';
import { usePagerGestures, usePageStyle, type PagerMotion } from '../viewer/use-pager-gestures';

interface PlacedFile {
  file: LocalFile;
  index: number;
  frame: Size;
}

interface ReviewPagerProps extends PlacedFile {
  files: LocalFile[];
  onTurn: (step: number) => void;
  onClose: () => void;
}

export function ReviewPager({ files, file, ...paging }: ReviewPagerProps) {
  const { index, frame } = paging;
  const { gesture, motion } = usePagerGestures({
    ...paging,
    photoId: file.id,
    count: files.length,
    fitted: fitInside(aspectRatioOf(file), frame),
  });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {files.map(
          (one, at) =>
            Math.abs(at - index) <= 1 && (
              <Page
                key={one.id}
                file={one}
                index={at}
                current={one === file}
                {...{ frame, motion }}
              />
            ),
        )}
      </View>
    </GestureDetector>
  );
}

type PageProps = PlacedFile & { current: boolean; motion: PagerMotion };

function Page({ file, index, frame, current, motion }: PageProps) {
  const styles = useStyles();
  const placed = usePageStyle(motion, index, frame.width, current);
  // Only the server can draw a document's first page.
  const uploaded = useUploadedCopy(file.id);
  return (
    <View
      aria-hidden={!current}
      {...{ inert: !current }}
      style={[StyleSheet.absoluteFill, styles.page, !current && styles.aside]}
    >
      {file.kind === 'photo' ? (
        <Animated.View style={[fitInside(aspectRatioOf(file), frame), placed]}>
          <LocalPhoto photo={file} whole />
        </Animated.View>
      ) : (
        <Animated.View style={[styles.document, placed]}>
          <DocumentCard
            file={uploaded ?? file}
            referrer={referrerOf.draft(file.id)}
            withFirstPage
          />
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ size }) => ({
  page: { alignItems: 'center', justifyContent: 'center' },
  aside: { pointerEvents: 'none' },
  document: { width: size.prose, maxWidth: '100%' },
}));
