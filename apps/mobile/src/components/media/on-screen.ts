import { Dimensions, type View } from 'react-native';

/** A view on a hidden screen has no size, and so is not. */
export function isOnScreen(view: View | null): boolean {
  if (!view) return false;
  const { top, bottom, left, right } = view.getBoundingClientRect();
  const { width, height } = Dimensions.get('window');
  return bottom > 0 && right > 0 && top < height && left < width;
}
