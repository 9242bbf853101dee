import type {FC} from 'react';
import {View} from 'react-native';
import {Icon} from '../../components/icons/Icon';
import {PageList} from '../../components/layout/PageList';
import {Screen} from '../../components/layout/Screen';
import {Touchable} from '../../components/Touchable';
import {Typography} from '../../components/Typography';
import type {OptionPickerParams} from '../../device/ports/screens';
import {useNavigation} from '../../helpers/navigation';
import {
  createThemedStyles,
  getDividerStyle,
  SPACING,
  useColors,
} from '../../helpers/theme';

const useThemedStyles = createThemedStyles(colors => ({
  row: {
    ...getDividerStyle(colors),
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: {flex: 1},
}));

/** A page for one choice among more options than a form can show. */
export const OptionPicker: FC<OptionPickerParams> = ({
  title,
  options,
  value,
  onSelect,
}) => {
  const styles = useThemedStyles();
  const colors = useColors();
  const {closeScreen} = useNavigation();
  return (
    <Screen title={title}>
      <PageList
        role="radiogroup"
        aria-label={title}
        data={options}
        keyExtractor={option => option.value}
        renderItem={({item}) => (
          <Touchable
            role="radio"
            aria-checked={item.value === value}
            onPress={() => {
              onSelect(item.value);
              closeScreen();
            }}
            style={styles.row}>
            <View style={styles.text}>
              <Typography>{item.label}</Typography>
              {item.description ? (
                <Typography variant="secondary">{item.description}</Typography>
              ) : null}
            </View>
            {item.value === value && (
              <Icon name="check" color={colors.action} />
            )}
          </Touchable>
        )}
      />
    </Screen>
  );
};
