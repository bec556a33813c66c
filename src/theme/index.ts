export type { Colors, TextVariant, Theme, Tone, ToneColors } from './theme';
export { createStyles, useStyles } from './useStyles';
export { useTheme } from './useTheme';
