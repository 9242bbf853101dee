import type {ReactElement} from 'react';
import {View} from 'react-native';
import {
  createThemedStyles,
  getDividerStyle,
  SPACING,
  useColors,
} from '../helpers/theme';
import type {Option} from './forms/option';
import {Touchable} from './Touchable';
import {Typography} from './Typography';

const useThemedStyles = createThemedStyles(colors => ({
  list: {
    ...getDividerStyle(colors),
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  tab: {
    alignItems: 'center',
    borderBottomColor: 'transparent',
    borderBottomWidth: 3,
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
  selectedTab: {borderBottomColor: colors.action},
}));

interface SegmentedTabsProps<TValue> {
  options: readonly Option<TValue>[];
  value: TValue;
  onChange: (value: TValue) => void;
}

/** Switches between views inside one screen. */
export const SegmentedTabs = <TValue extends string>({
  options,
  value,
  onChange,
}: SegmentedTabsProps<TValue>): ReactElement => {
  const styles = useThemedStyles();
  const colors = useColors();
  return (
    <View role="tablist" style={styles.list}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}>
            <Typography
              variant="strong"
              color={isSelected ? colors.action : colors.secondaryText}>
              {option.label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
};
