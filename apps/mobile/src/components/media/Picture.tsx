import { Image, type ImageStyle } from 'expo-image';
import { useState } from 'react';
import type { StyleProp } from 'react-native';
import { useTheme } from '../../theme';

export interface PictureProps {
  thumbhash?: string | null;
  /** Without one the picture is decoration, which screen readers skip. */
  label?: string;
  fit?: 'cover' | 'contain';
  /** The part that stays in view when the picture is cropped. */
  anchor?: 'center' | 'top';
  /** Keeps every pixel, where a phone would otherwise decode only as many as the view has. */
  zoomable?: boolean;
  /** The colour behind a transparent picture, where paper would hide its lines. */
  backdrop?: string | null;
  style?: StyleProp<ImageStyle>;
}

/** A picture that is on this device, or its blurred stand-in while `uri` is null. */
export function Picture({
  uri,
  thumbhash,
  fit = 'cover',
  ...props
}: PictureProps & { uri: string | null }) {
  const { colors } = useTheme();
  const [drawnUri, setDrawnUri] = useState<string>();
  // Paper keeps dark ink on a transparent picture readable. Laid any earlier, it would flash.
  const onPaper = drawnUri === uri && fit === 'cover';
  return (
    <Image
      source={uri ? { uri } : null}
      placeholder={thumbhash && !uri ? { thumbhash } : null}
      contentFit={fit}
      placeholderContentFit={fit}
      contentPosition={props.anchor}
      // A copy in the library's disk cache would outlive a purge of ours.
      cachePolicy="memory"
      accessible={Boolean(props.label)}
      accessibilityLabel={props.label ?? ''}
      draggable={false}
      allowDownscaling={!props.zoomable}
      onLoad={() => setDrawnUri(uri ?? undefined)}
      style={[props.style, onPaper && { backgroundColor: props.backdrop ?? colors.paper }]}
    />
  );
}
