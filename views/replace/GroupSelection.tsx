import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {CheckboxControl} from '../../components/forms/CheckboxControl';
import {Chip} from '../../components/forms/Chip';
import {useSelectionField} from '../../components/forms/useSelectionField';
import {WrapRow} from '../../components/layout/Stack';
import type {ComponentGroup} from '../../domain/componentOrder';
import type {Rig} from '../../domain/records/inspection';
import {includeSwages} from '../../domain/replacement';
import {useFormatter} from '../../helpers/services';
import {createThemedStyles, SPACING} from '../../helpers/theme';
import {formatComponentName} from '../../i18n/componentNames';

const useThemedStyles = createThemedStyles(colors => ({
  group: {
    borderBottomColor: colors.divider,
    borderBottomWidth: StyleSheet.hairlineWidth,
    paddingBottom: SPACING.md,
    paddingTop: SPACING.xs,
  },
}));

export const GroupSelection: FC<{group: ComponentGroup; rig: Rig}> = ({
  group: {parent, fittings},
  rig,
}) => {
  const styles = useThemedStyles();
  const formatter = useFormatter();
  const {isSelected, setSelected} = useSelectionField('componentIds');
  return (
    <View style={styles.group}>
      <CheckboxControl
        label={formatComponentName(formatter, parent, rig)}
        checked={isSelected([parent])}
        onChange={checked =>
          setSelected(includeSwages([parent], rig.components), checked)
        }
      />
      <WrapRow gap="xs">
        {fittings.map(fitting => (
          <Chip
            key={fitting.id}
            role="checkbox"
            label={fitting.label}
            accessibilityLabel={formatComponentName(formatter, fitting, rig)}
            checked={isSelected([fitting])}
            onPress={() => setSelected([fitting], !isSelected([fitting]))}
          />
        ))}
      </WrapRow>
    </View>
  );
};
