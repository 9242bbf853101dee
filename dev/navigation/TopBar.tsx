import IconOutline from '@ant-design/icons-react-native/lib/outline';
import {memo, type ReactNode} from 'react';
import {Image, Pressable, StyleSheet, Text, View} from 'react-native';
import settingsIcon from '../../assets/icons/settings.png';
import switchBoatIcon from '../../assets/icons/switch-boat.png';
import type {
  NavigationAppearance,
  NavigationLabels,
  TabButtonId,
} from '../../device/ports/navigation';
import type {ScreenTitle} from './navigationState';

interface TopBarProps extends ScreenTitle {
  labels: NavigationLabels;
  appearance: NavigationAppearance;
  onBack?: () => void;
  onTabButton?: (buttonId: TabButtonId) => void;
}

interface TabButtonProps extends Pick<TopBarProps, 'labels' | 'onTabButton'> {
  buttonId: TabButtonId;
  color: string;
}

const BUTTON_ICONS = {settings: settingsIcon, switchBoat: switchBoatIcon};

// A hidden button stays mounted, so its icon loads only once.
const TabButton = memo(
  ({buttonId, labels, color, onTabButton}: TabButtonProps) => (
    <Pressable
      role="button"
      aria-label={labels[buttonId]}
      style={onTabButton ? styles.button : styles.hidden}
      onPress={() => onTabButton?.(buttonId)}>
      <Image source={BUTTON_ICONS[buttonId]} tintColor={color} />
    </Pressable>
  ),
);

export const TopBar = ({
  title,
  subtitle,
  labels,
  appearance,
  onBack,
  onTabButton,
}: TopBarProps): ReactNode => {
  const color = appearance.topBarText;

  return (
    <View
      role="banner"
      style={[styles.bar, {backgroundColor: appearance.topBarBackground}]}>
      {onBack && (
        <Pressable
          role="button"
          aria-label={labels.back}
          style={styles.button}
          onPress={onBack}>
          <IconOutline name="arrow-left" size={22} color={color} />
        </Pressable>
      )}
      <TabButton buttonId="switchBoat" {...{labels, color, onTabButton}} />
      <View style={styles.titles}>
        {!!title && (
          <Text
            role="heading"
            numberOfLines={1}
            style={[styles.title, {color}]}>
            {title}
          </Text>
        )}
        {!!subtitle && (
          <Text numberOfLines={1} style={[styles.subtitle, {color}]}>
            {subtitle}
          </Text>
        )}
      </View>
      <TabButton buttonId="settings" {...{labels, color, onTabButton}} />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    height: 56,
    paddingHorizontal: 4,
  },
  button: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
  },
  hidden: {display: 'none'},
  titles: {flex: 1, paddingHorizontal: 12},
  title: {fontSize: 19, fontWeight: '600'},
  subtitle: {fontSize: 13},
});
