import {createContext, useContext} from 'react';
import {
  Platform,
  StyleSheet,
  type ColorSchemeName,
  type ViewStyle,
} from 'react-native';
import type {ThemePreference} from '../domain/records/settings';
import {DARK_COLORS, LIGHT_COLORS, type Colors} from './palette';

export const SPACING = {none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24} as const;
export const CORNER_RADIUS = 6;
export const MIN_TARGET_SIZE = 48;
export const COMPACT_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 720;
export const SVG_FONT_FAMILY = Platform.OS === 'ios' ? 'System' : 'sans-serif';

export const resolveColors = (
  preference: ThemePreference,
  systemScheme: ColorSchemeName | null | undefined,
): Colors => {
  const scheme = preference === 'system' ? systemScheme : preference;
  return scheme === 'dark' ? DARK_COLORS : LIGHT_COLORS;
};

export const ColorsContext = createContext(LIGHT_COLORS);

export const useColors = (): Colors => useContext(ColorsContext);

/** The hairline under a row. */
export const getDividerStyle = (colors: Colors): ViewStyle => ({
  borderBottomColor: colors.divider,
  borderBottomWidth: StyleSheet.hairlineWidth,
});

/** Returns a hook. The styles are built once per theme, not per instance. */
export const createThemedStyles = <
  TStyles extends StyleSheet.NamedStyles<TStyles>,
>(
  buildStyles: (
    colors: Colors,
  ) => TStyles & StyleSheet.NamedStyles<Record<string, unknown>>,
): (() => TStyles) => {
  const stylesByColors = new Map<Colors, TStyles>();
  return function useThemedStyles() {
    const colors = useColors();
    const styles =
      stylesByColors.get(colors) ?? StyleSheet.create(buildStyles(colors));
    stylesByColors.set(colors, styles);
    return styles;
  };
};
