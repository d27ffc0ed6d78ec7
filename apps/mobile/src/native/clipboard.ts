import Clipboard from '@react-native-clipboard/clipboard';

export const copyText = (text: string): Promise<void> => Promise.resolve(Clipboard.setString(text));
