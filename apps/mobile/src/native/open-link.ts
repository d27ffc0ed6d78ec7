import { Linking } from 'react-native';

/** Opens a web, mail or phone link outside the app. False for any other, or with no app for it. */
export async function openLink(url: string): Promise<boolean> {
  const scheme = /^(?:https?:\/\/|mailto:|tel:)/i.exec(url)?.[0];
  if (!scheme) return false;
  try {
    // Android matches schemes by their exact letters.
    await Linking.openURL(scheme.toLowerCase() + url.slice(scheme.length));
    return true;
  } catch {
    return false;
  }
}
