import type { TextStyle } from 'react-native';

import type { ParcelStatus } from '../types/parcel';

export type ColorScheme = 'light' | 'dark';
export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

/** `text` is readable on `tint` and on the surface. */
export type ToneColors = { text: string; tint: string };

/** `fill` is for map polygons and bars; `button` is a background for white text. */
export type StatusColors = ToneColors & { fill: string; button: string };

const LIGHT_COLORS = {
  background: '#F6F3EA',
  surface: '#FFFFFF',
  input: '#F0ECE0',
  border: '#E3DECF',
  header: '#16302B',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#B5C7C1',
  headerOverlay: 'rgba(255, 255, 255, 0.16)',
  highlight: '#F2C14E',
  onHighlight: '#16211E',
  text: '#16211E',
  textSecondary: '#4A5853',
  placeholder: '#5F6B66',
  primary: '#16302B',
  onPrimary: '#FFFFFF',
  onStatus: '#FFFFFF',
  danger: '#B3261E',
  onDanger: '#FFFFFF',
  warning: '#7A5200',
  success: '#17753B',
  backdrop: 'rgba(6, 10, 9, 0.5)',
};

export type Colors = typeof LIGHT_COLORS;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0C1211',
  surface: '#17201D',
  input: '#202B27',
  border: '#2A3531',
  header: '#060A09',
  text: '#F1F4F2',
  textSecondary: '#A9B6B1',
  placeholder: '#8C9994',
  primary: '#F2C14E',
  onPrimary: '#16211E',
  danger: '#FF8A80',
  onDanger: '#16211E',
  warning: '#F2C14E',
  success: '#35C76A',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
const radius = { control: 12, card: 14, sheet: 24, pill: 999 };
const sizes = { touchTarget: 48, button: 56, largeButton: 64 };
const fonts = {
  medium: 'Pretendard-Medium',
  bold: 'Pretendard-Bold',
  extraBold: 'Pretendard-ExtraBold',
};

const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 44, lineHeight: 52 },
  title: { fontFamily: fonts.extraBold, fontSize: 26, lineHeight: 33 },
  figure: { fontFamily: fonts.extraBold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fonts.extraBold, fontSize: 20, lineHeight: 27 },
  subheading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export type Theme = {
  colorScheme: ColorScheme;
  colors: Colors;
  tones: Record<Tone, ToneColors>;
  status: Record<ParcelStatus, StatusColors>;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; floating: string };
  spacing: typeof spacing;
  radius: typeof radius;
  sizes: typeof sizes;
  fonts: typeof fonts;
  typography: typeof typography;
  pressedOpacity: number;
};

function createTheme(colorScheme: ColorScheme): Theme {
  const isDark = colorScheme === 'dark';
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;

  function createStatusColors(
    button: string,
    fill: string,
    lightTint: string,
    darkTint: string,
  ): StatusColors {
    return { button, fill, text: isDark ? fill : button, tint: isDark ? darkTint : lightTint };
  }

  const status = {
    received: createStatusColors('#5C6470', '#B9BFC8', '#ECEEF1', '#262B31'),
    scheduled: createStatusColors('#1B5FD1', '#5B9BFF', '#E6EEFC', '#16263F'),
    started: createStatusColors('#B84A00', '#FF8A1F', '#FFF0E3', '#38230F'),
    completed: createStatusColors('#17753B', '#35C76A', '#E4F5EA', '#12301E'),
  };

  return {
    colorScheme,
    colors,
    status,
    tones: {
      neutral: status.received,
      info: status.scheduled,
      success: status.completed,
      warning: { text: colors.warning, tint: isDark ? '#332A12' : '#FCF1D4' },
      danger: { text: colors.danger, tint: isDark ? '#3A1A17' : '#FBEAE8' },
    },
    shadows: {
      card: '0 1px 3px rgba(22, 33, 30, 0.08)',
      floating: '0 2px 10px rgba(0, 0, 0, 0.3)',
    },
    spacing,
    radius,
    sizes,
    fonts,
    typography,
    pressedOpacity: 0.7,
  };
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: createTheme('light'),
  dark: createTheme('dark'),
};
