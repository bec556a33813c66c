import { StyleSheet } from 'react-native';

import { type ColorScheme, type Theme } from './theme';
import { useTheme } from './useTheme';

type StyleFactory<Styles> = (theme: Theme) => Styles;

/** Declares a component's styles. They are built once per colour scheme, not per instance. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: StyleFactory<Styles & StyleSheet.NamedStyles<Record<string, unknown>>>,
): StyleFactory<Styles> {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
  return (theme) => (stylesByScheme[theme.colorScheme] ??= StyleSheet.create(buildStyles(theme)));
}

export function useStyles<Styles>(makeStyles: StyleFactory<Styles>): Styles {
  return makeStyles(useTheme());
}
