import { Linking } from 'react-native';

/** Opens a web link outside the app. False for any other kind of address, or without a browser. */
export async function openLink(url: string): Promise<boolean> {
  const scheme = /^https?:\/\//i.exec(url)?.[0];
  if (!scheme) return false;
  try {
    // Android matches schemes by their exact letters.
    await Linking.openURL(scheme.toLowerCase() + url.slice(scheme.length));
    return true;
  } catch {
    return false;
  }
}
