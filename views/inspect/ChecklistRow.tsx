import type {FC, ReactNode} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from '../../components/icons/Icon';
import {Touchable} from '../../components/Touchable';
import {Typography} from '../../components/Typography';
import {countItems} from '../../domain/inspections/itemCounts';
import type {ChecklistTemplate} from '../../domain/records/checklist';
import type {Inspection} from '../../domain/records/inspection';
import {useFormatter} from '../../helpers/services';
import {
  CORNER_RADIUS,
  createThemedStyles,
  getDividerStyle,
  SPACING,
  useColors,
} from '../../helpers/theme';
import {useExclusiveCallback} from '../../helpers/useExclusiveCallback';
import type {Formatter} from '../../i18n/formatter';
import {formatCheckedCount} from '../../i18n/inspectionText';
import {messages} from './messages';
import {ToolList} from './ToolList';

const ICONS_BY_TEMPLATE_ID: Record<string, IconName> = {
  preSail: 'compass',
  seasonal: 'calendar',
  annual: 'zoom-in',
  postStorm: 'thunderbolt',
};

const useThemedStyles = createThemedStyles(colors => ({
  container: getDividerStyle(colors),
  row: {alignItems: 'center', flexDirection: 'row'},
  button: {flex: 1, gap: SPACING.sm, paddingTop: SPACING.md},
  heading: {alignItems: 'center', flexDirection: 'row', gap: SPACING.md},
  icon: {
    backgroundColor: colors.actionTint,
    borderRadius: CORNER_RADIUS,
    padding: SPACING.sm,
  },
  text: {flex: 1},
  spacer: {height: SPACING.md},
}));

const formatLastCompletion = (
  formatter: Formatter,
  count: number,
  inspection: Inspection | undefined,
): string => {
  const {formatText, formatDate} = formatter;
  if (!inspection) {
    return formatText(messages.neverDone, {count});
  }
  const date = formatDate(inspection.completedAt);
  const lastDone = formatText(messages.lastDone, {count, date});
  const counts = countItems(inspection.answers);
  return counts.notChecked === 0
    ? lastDone
    : formatText(messages.lastDoneInPart, {
        lastDone,
        checkedCount: formatCheckedCount(formatter, counts),
      });
};

interface ChecklistRowProps {
  template: ChecklistTemplate;
  lastCompletion: Inspection | undefined;
  onPress: () => Promise<void>;
  actions?: ReactNode;
}

export const ChecklistRow: FC<ChecklistRowProps> = ({
  template,
  lastCompletion,
  onPress,
  actions,
}) => {
  const styles = useThemedStyles();
  const formatter = useFormatter();
  const colors = useColors();
  // A double tap must not prompt about the inspection that its first tap started.
  const pressOnce = useExclusiveCallback(onPress);
  const {id, name, purpose, tools, items, insurerWording} = template;
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Touchable onPress={pressOnce} style={styles.button}>
          <View style={styles.heading}>
            <View style={styles.icon}>
              <Icon
                name={ICONS_BY_TEMPLATE_ID[id] ?? 'file-protect'}
                size={24}
                color={colors.action}
              />
            </View>
            <View style={styles.text}>
              <Typography variant="strong">{name}</Typography>
              <Typography variant="secondary">
                {formatLastCompletion(formatter, items.length, lastCompletion)}
              </Typography>
            </View>
            {!actions && (
              <Icon name="right" size={14} color={colors.secondaryText} />
            )}
          </View>
          <Typography variant="secondary" color={colors.text}>
            {insurerWording?.insurerName ?? purpose}
          </Typography>
        </Touchable>
        {actions}
      </View>
      {tools.length > 0 ? (
        <ToolList tools={tools} />
      ) : (
        <View style={styles.spacer} />
      )}
    </View>
  );
};
