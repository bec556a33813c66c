import * as Clipboard from 'expo-clipboard';

export type ClipboardAdapter = {
  copyText(text: string): Promise<void>;
};

export const nativeClipboardAdapter: ClipboardAdapter = {
  async copyText(text) {
    await Clipboard.setStringAsync(text);
  },
};
