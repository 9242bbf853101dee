import tinycolor from 'tinycolor2';
import type {Condition} from '../domain/condition';

interface ConditionColors {
  /** Lines, markers and filled buttons. */
  solid: string;
  onSolid: string;
  /** The background of a badge or a row. */
  tint: string;
  /** Readable on `tint` and on the page. */
  text: string;
}

export interface Colors {
  isDark: boolean;
  background: string;
  surface: string;
  divider: string;
  /** Field underlines and control outlines. */
  outline: string;
  text: string;
  secondaryText: string;
  action: string;
  onAction: string;
  actionTint: string;
  /** Errors and warnings. Red and amber are reserved for condition. */
  alert: string;
  alertTint: string;
  topBar: string;
  onTopBar: string;
  backdrop: string;
  condition: Record<Condition, ConditionColors>;
}

const LIGHT_BACKGROUND = '#ffffff';
const DARK_BACKGROUND = '#1d1f22';

const shadeCondition = (solid: string, background: string): ConditionColors => {
  const contrastColor = tinycolor(background).isDark() ? '#ffffff' : '#000000';
  return {
    solid,
    onSolid: tinycolor
      .mostReadable(solid, ['#ffffff', '#000000'])
      .toHexString(),
    tint: tinycolor.mix(background, solid, 15).toHexString(),
    text: tinycolor.mix(solid, contrastColor, 33).toHexString(),
  };
};

export const LIGHT_COLORS: Colors = {
  isDark: false,
  background: LIGHT_BACKGROUND,
  surface: '#f2f4f7',
  divider: '#dde1e7',
  outline: '#7b838e',
  text: '#16191d',
  secondaryText: '#525a65',
  action: '#0b57c7',
  onAction: '#ffffff',
  actionTint: '#e6effc',
  alert: '#6a28b0',
  alertTint: '#f2eafb',
  topBar: '#000000',
  onTopBar: '#ffffff',
  backdrop: '#00000088',
  condition: {
    good: shadeCondition('#17803d', LIGHT_BACKGROUND),
    fair: shadeCondition('#cc8000', LIGHT_BACKGROUND),
    poor: shadeCondition('#d01f1f', LIGHT_BACKGROUND),
    unrated: shadeCondition('#858c96', LIGHT_BACKGROUND),
  },
};

export const DARK_COLORS: Colors = {
  isDark: true,
  background: DARK_BACKGROUND,
  surface: '#2a2d32',
  divider: '#3b4047',
  outline: '#8d95a0',
  text: '#f4f5f7',
  secondaryText: '#b4bbc5',
  action: '#8cbcff',
  onAction: '#0a1a30',
  actionTint: '#22334b',
  alert: '#d6b8ff',
  alertTint: '#372b4b',
  topBar: '#000000',
  onTopBar: '#ffffff',
  backdrop: '#000000aa',
  condition: {
    good: shadeCondition('#41bd6e', DARK_BACKGROUND),
    fair: shadeCondition('#f5b02e', DARK_BACKGROUND),
    poor: shadeCondition('#ff5f57', DARK_BACKGROUND),
    unrated: shadeCondition('#8d95a0', DARK_BACKGROUND),
  },
};
