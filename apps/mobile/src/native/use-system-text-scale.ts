import { useWindowDimensions } from 'react-native';

/** The text size in the system's settings, where 1 is the usual. */
export const useSystemTextScale = (): number => useWindowDimensions().fontScale;
