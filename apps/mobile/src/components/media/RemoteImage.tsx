import { useRef } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { RemoteFile } from '../../attachments/cache-index';
import { Picture, type PictureProps } from './Picture';
import { isOnScreen } from './on-screen';
import { useCachedImage } from './use-cached-image';

type RemoteImageProps = RemoteFile & Omit<PictureProps, 'style'> & { style: StyleProp<ViewStyle> };

/** A picture from our server: authorised, and kept for viewing offline. */
export function RemoteImage({ url, referrer, attachment, style, ...picture }: RemoteImageProps) {
  const frame = useRef<View>(null);
  const { uri } = useCachedImage({ url, referrer, attachment }, () =>
    isOnScreen(frame.current) ? 'visible' : 'offscreen',
  );
  return (
    <View ref={frame} style={[styles.frame, style]}>
      {/* A recycled list row must not show its last picture while this one loads. */}
      <Picture key={url} {...picture} uri={uri} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
