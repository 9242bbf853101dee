import type {FC} from 'react';
import {View} from 'react-native';
import type {ComponentGroup} from '../../domain/componentOrder';
import type {Component} from '../../domain/records/component';
import type {Rig} from '../../domain/records/inspection';
import {includeSwages} from '../../domain/replacement';
import {useFormatter} from '../../helpers/services';
import {
  createThemedStyles,
  getDividerStyle,
  SPACING,
} from '../../helpers/theme';
import {formatComponentName} from '../../i18n/componentNames';
import {joinText} from '../../i18n/joinText';
import {CheckboxControl} from '../forms/CheckboxControl';
import {useSelectionField} from '../forms/useSelectionField';
import {WrapRow} from '../layout/Stack';

const useThemedStyles = createThemedStyles(colors => ({
  group: {
    ...getDividerStyle(colors),
    paddingVertical: SPACING.xs,
  },
  fittings: {paddingLeft: SPACING.xl},
  fitting: {flexGrow: 1, minWidth: '50%'},
}));

interface GroupSelectionProps {
  group: ComponentGroup;
  rig: Rig;
  describeComponent?: (component: Component) => string | undefined;
}

export const GroupSelection: FC<GroupSelectionProps> = ({
  group: {parent, fittings},
  rig,
  describeComponent,
}) => {
  const styles = useThemedStyles();
  const formatter = useFormatter();
  const {isSelected, setSelected} = useSelectionField('componentIds');
  return (
    <View style={styles.group}>
      <CheckboxControl
        label={formatComponentName(formatter, parent, rig)}
        description={describeComponent?.(parent)}
        checked={isSelected([parent])}
        onChange={checked =>
          setSelected(includeSwages([parent], rig.components), checked)
        }
      />
      <WrapRow gap="none" style={styles.fittings}>
        {fittings.map(fitting => (
          <View key={fitting.id} style={styles.fitting}>
            <CheckboxControl
              label={fitting.label}
              description={describeComponent?.(fitting)}
              accessibilityLabel={joinText(
                [
                  formatComponentName(formatter, fitting, rig),
                  describeComponent?.(fitting),
                ],
                ', ',
              )}
              checked={isSelected([fitting])}
              onChange={checked => setSelected([fitting], checked)}
            />
          </View>
        ))}
      </WrapRow>
    </View>
  );
};
