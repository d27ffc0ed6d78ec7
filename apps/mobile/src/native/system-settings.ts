import { Linking } from 'react-native';

/** Null in a browser, where a page cannot open the settings. */
export const openSystemSettings: (() => Promise<void>) | null = () => Linking.openSettings();
