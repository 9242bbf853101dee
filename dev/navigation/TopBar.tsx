import IconOutline from '@ant-design/icons-react-native/lib/outline';
import type {ReactNode} from 'react';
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

export const TopBar = ({
  title,
  subtitle,
  labels,
  appearance,
  onBack,
  onTabButton,
}: TopBarProps): ReactNode => {
  const color = appearance.topBarText;

  // A hidden button stays mounted, so its icon loads only once.
  const renderTabButton = (buttonId: TabButtonId, icon: number): ReactNode => (
    <Pressable
      role="button"
      aria-label={labels[buttonId]}
      style={onTabButton ? styles.button : styles.hidden}
      onPress={() => onTabButton?.(buttonId)}>
      <Image source={icon} tintColor={color} />
    </Pressable>
  );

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
      {renderTabButton('switchBoat', switchBoatIcon)}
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
      {renderTabButton('settings', settingsIcon)}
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
