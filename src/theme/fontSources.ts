import Ionicons from '@expo/vector-icons/Ionicons';

import { THEMES } from './theme';

const { fonts } = THEMES.light;

export const FONT_SOURCES = {
  ...Ionicons.font,
  [fonts.medium]: require('pretendard/dist/public/static/Pretendard-Medium.otf'),
  [fonts.bold]: require('pretendard/dist/public/static/Pretendard-Bold.otf'),
  [fonts.extraBold]: require('pretendard/dist/public/static/Pretendard-ExtraBold.otf'),
};
