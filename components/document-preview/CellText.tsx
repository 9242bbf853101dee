import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Cell} from '../../documents/model';
import {SPACING, useColors} from '../../helpers/theme';
import {CONDITION_ICONS} from '../condition/ConditionBadge';
import {Icon} from '../icons/Icon';
import {Typography} from '../Typography';

const styles = StyleSheet.create({
  line: {flexDirection: 'row', gap: SPACING.xs},
  icon: {paddingTop: 3},
  text: {flex: 1},
});

interface CellTextProps {
  cell: Cell;
  align?: 'right';
  isSecondary?: boolean;
}

export const CellText: FC<CellTextProps> = ({
  cell: {text, detail, condition, isStrong},
  align,
  isSecondary,
}) => {
  const colors = useColors();
  const color = condition && colors.condition[condition].text;
  const plainVariant = isSecondary ? 'secondary' : 'body';
  const strongVariant = isSecondary ? 'label' : 'strong';
  const alignment = {textAlign: align};
  return (
    <View>
      {text !== '' && (
        <View style={styles.line}>
          {condition && (
            <View style={styles.icon}>
              <Icon name={CONDITION_ICONS[condition]} size={15} color={color} />
            </View>
          )}
          <Typography
            variant={isStrong || condition ? strongVariant : plainVariant}
            color={color}
            style={[styles.text, alignment]}>
            {text}
          </Typography>
        </View>
      )}
      {detail ? (
        <Typography variant="secondary" style={alignment}>
          {detail}
        </Typography>
      ) : null}
    </View>
  );
};
