import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../helpers/services';
import {SPACING} from '../../helpers/theme';
import {Icon} from '../icons/Icon';
import {IconButton} from '../icons/IconButton';
import {formMessages} from './formMessages';
import {TextControl} from './TextControl';

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    minHeight: 56,
  },
  input: {flex: 1},
});

interface SearchControlProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export const SearchControl: FC<SearchControlProps> = ({
  label,
  value,
  onChangeText,
}) => {
  const {formatText} = useFormatter();
  return (
    <View style={styles.row}>
      <Icon name="search" />
      <View style={styles.input}>
        <TextControl
          isLabelHidden
          label={label}
          placeholder={label}
          value={value}
          onChangeText={onChangeText}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
        />
      </View>
      {value !== '' && (
        <IconButton
          icon="close"
          label={formatText(formMessages.clearSearch)}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
};
