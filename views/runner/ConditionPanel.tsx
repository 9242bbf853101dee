import type {FC, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Stack} from '../../components/layout/Stack';
import {getRatingCondition} from '../../domain/condition';
import type {Rating} from '../../domain/records/inspection';
import {SPACING, useColors} from '../../helpers/theme';

const styles = StyleSheet.create({
  panel: {
    borderLeftWidth: 4,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});

interface ConditionPanelProps {
  rating: Rating;
  /** The accessible name. */
  label: string;
  children: ReactNode;
}

/** Groups everything about one defect behind a bar in its color. */
export const ConditionPanel: FC<ConditionPanelProps> = ({
  rating,
  label,
  children,
}) => {
  const {solid} = useColors().condition[getRatingCondition(rating)];
  return (
    <Stack
      gap="sm"
      role="group"
      aria-label={label}
      style={[styles.panel, {borderLeftColor: solid}]}>
      {children}
    </Stack>
  );
};
