import { Keyboard } from 'react-native';

export const isTyping = (): boolean => Keyboard.isVisible();
