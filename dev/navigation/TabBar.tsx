import {memo, type ReactNode} from 'react';
import {Image, Pressable, StyleSheet, Text, View} from 'react-native';
import historyIcon from '../../assets/icons/history.png';
import inspectIcon from '../../assets/icons/inspect.png';
import learnIcon from '../../assets/icons/learn.png';
import partsIcon from '../../assets/icons/parts.png';
import rigIcon from '../../assets/icons/rig.png';
import type {
  NavigationAppearance,
  NavigationLabels,
} from '../../device/ports/navigation';
import {TAB_NAMES, type TabName} from '../../device/ports/screens';

const TAB_ICONS: Record<TabName, number> = {
  Rig: rigIcon,
  Inspect: inspectIcon,
  History: historyIcon,
  Learn: learnIcon,
  Parts: partsIcon,
};

interface TabProps {
  name: TabName;
  isSelected: boolean;
  labels: NavigationLabels;
  appearance: NavigationAppearance;
  onSelect: (name: TabName) => void;
}

const Tab = memo(
  ({name, isSelected, labels, appearance, onSelect}: TabProps) => {
    const color = isSelected ? appearance.selectedTabText : appearance.tabText;
    return (
      <Pressable
        role="tab"
        aria-selected={isSelected}
        style={styles.tab}
        onPress={() => onSelect(name)}>
        <Image source={TAB_ICONS[name]} tintColor={color} />
        <Text style={[styles.label, {color}]}>{labels.tabs[name]}</Text>
      </Pressable>
    );
  },
);

interface TabBarProps extends Omit<TabProps, 'name' | 'isSelected'> {
  /** Undefined hides the bar. It stays mounted, so its icons load only once. */
  selectedTab?: TabName;
}

export const TabBar = ({selectedTab, ...tabProps}: TabBarProps): ReactNode => (
  <View
    role="tablist"
    style={[
      styles.bar,
      {backgroundColor: tabProps.appearance.tabBarBackground},
      !selectedTab && styles.hidden,
    ]}>
    {TAB_NAMES.map(name => (
      <Tab
        key={name}
        name={name}
        isSelected={name === selectedTab}
        {...tabProps}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    height: 56,
    borderTopWidth: 1,
    borderTopColor: '#80808040',
  },
  tab: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3},
  hidden: {display: 'none'},
  label: {fontSize: 12},
});
