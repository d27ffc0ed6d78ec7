import { Platform, Settings } from 'react-native';

/** On iOS `Intl` gives the app's own language, whatever the person reads. */
const preferred =
  Platform.OS === 'ios'
    ? (Settings.get('AppleLanguages') as string[] | undefined)
    : [new Intl.DateTimeFormat().resolvedOptions().locale];

export const acceptLanguage = preferred?.join();
