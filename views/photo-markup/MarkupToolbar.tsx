import type {FC, ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {Touchable} from '../../components/Touchable';
import {Typography} from '../../components/Typography';
import {MARK_COLORS, MARKUP_TOOLS} from '../../domain/photos/marks';
import type {Pen} from '../../domain/photos/markup';
import {useFormatter} from '../../helpers/services';
import {
  COMPACT_TARGET_SIZE,
  createThemedStyles,
  SPACING,
  useColors,
} from '../../helpers/theme';
import {commonMessages} from '../../i18n/commonMessages';
import {MARK_PAINT} from './markPaint';
import {messages} from './messages';

// The icon font has no plain circle and no freehand line.
const ICON_PATHS = {
  circle: 'M3 12a9 9 0 1 0 18 0a9 9 0 1 0-18 0',
  arrow: 'M4 20L20 4M10 4h10v10',
  freehand: 'M3 16C6 4 10 4 10 10s0 10 4 6s4-9 7-8',
  text: 'M5 7V4h14v3M12 4v16M9 20h6',
  undo: 'M8 4L4 8l4 4M4 8h10a6 6 0 0 1 0 12H8',
};

const useThemedStyles = createThemedStyles(colors => ({
  toolbar: {
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: 560,
    width: '100%',
  },
  tools: {flexDirection: 'row', flexGrow: MARKUP_TOOLS.length},
  colors: {flexDirection: 'row', flexGrow: MARK_COLORS.length},
  control: {
    alignItems: 'center',
    borderBottomColor: 'transparent',
    borderBottomWidth: 3,
    flexGrow: 1,
    minWidth: COMPACT_TARGET_SIZE,
    paddingBottom: SPACING.xs,
    paddingTop: SPACING.sm,
  },
  checked: {
    backgroundColor: colors.actionTint,
    borderBottomColor: colors.action,
  },
  label: {fontSize: 12, lineHeight: 16},
}));

interface ToolbarControlProps {
  label: string;
  iconPath: string;
  iconFill?: string;
  /** Set for a radio, undefined for a button. */
  checked?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

const ToolbarControl = ({
  label,
  iconPath,
  iconFill = 'none',
  checked,
  ...touchableProps
}: ToolbarControlProps): ReactNode => {
  const styles = useThemedStyles();
  const colors = useColors();
  const color = checked ? colors.action : colors.text;
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'radio'}
      aria-checked={checked}
      style={[styles.control, checked && styles.checked]}
      {...touchableProps}>
      <Svg width={24} height={24}>
        <Path
          d={iconPath}
          fill={iconFill}
          stroke={color}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeWidth={1.8}
        />
      </Svg>
      <Typography
        color={color}
        maxFontSizeMultiplier={1.6}
        style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
};

interface MarkupToolbarProps {
  pen: Pen;
  canUndo: boolean;
  onPenChange: (pen: Pen) => void;
  onUndo: () => void;
}

export const MarkupToolbar: FC<MarkupToolbarProps> = ({
  pen,
  canUndo,
  onPenChange,
  onUndo,
}) => {
  const styles = useThemedStyles();
  const {formatText} = useFormatter();
  return (
    <View style={styles.toolbar}>
      <View
        role="radiogroup"
        aria-label={formatText(messages.tool)}
        style={styles.tools}>
        {MARKUP_TOOLS.map(tool => (
          <ToolbarControl
            key={tool}
            label={formatText(messages[tool])}
            iconPath={ICON_PATHS[tool]}
            checked={tool === pen.tool}
            onPress={() => onPenChange({...pen, tool})}
          />
        ))}
      </View>
      <View
        role="radiogroup"
        aria-label={formatText(messages.color)}
        style={styles.colors}>
        {MARK_COLORS.map(color => (
          <ToolbarControl
            key={color}
            label={formatText(messages[color])}
            iconPath={ICON_PATHS.circle}
            iconFill={MARK_PAINT[color].fill}
            checked={color === pen.color}
            onPress={() => onPenChange({...pen, color})}
          />
        ))}
      </View>
      <ToolbarControl
        label={formatText(commonMessages.undo)}
        iconPath={ICON_PATHS.undo}
        disabled={!canUndo}
        onPress={onUndo}
      />
    </View>
  );
};
