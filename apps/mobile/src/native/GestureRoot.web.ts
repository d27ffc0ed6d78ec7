// A browser's gestures need no root, which keeps their library out of the first download.
export { View as GestureRoot } from 'react-native';
