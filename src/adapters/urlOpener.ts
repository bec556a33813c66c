import { Linking } from 'react-native';

export type UrlOpenerAdapter = {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
};

export const nativeUrlOpenerAdapter: UrlOpenerAdapter = {
  openUrl: (url) => Linking.openURL(url),
};
