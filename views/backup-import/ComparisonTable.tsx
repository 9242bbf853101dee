import type {FC} from 'react';
import {View} from 'react-native';
import {tableMessages} from '../../components/backup/messages';
import {Typography} from '../../components/Typography';
import type {TableComparison} from '../../domain/databaseComparison';
import {useFormatter} from '../../helpers/services';
import {
  createThemedStyles,
  getDividerStyle,
  SPACING,
} from '../../helpers/theme';
import {messages} from './messages';

const useThemedStyles = createThemedStyles(colors => ({
  row: {
    ...getDividerStyle(colors),
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  name: {flex: 3},
  count: {flex: 2, textAlign: 'right'},
  dropped: {color: colors.alert},
}));

const ComparisonRow: FC<{comparison: TableComparison}> = ({comparison}) => {
  const styles = useThemedStyles();
  const {formatText, formatNumber} = useFormatter();
  const name = formatText(tableMessages[comparison.tableName]);
  const incomingCount = formatNumber(comparison.incomingCount);
  const currentCount = formatNumber(comparison.currentCount);
  const droppedText =
    comparison.droppedCount > 0
      ? formatText(messages.dropped, {
          count: formatNumber(comparison.droppedCount),
        })
      : undefined;
  const label = formatText(messages.comparisonRow, {
    name,
    incomingCount,
    currentCount,
  });
  return (
    <View
      accessible
      role="group"
      aria-label={droppedText ? `${label}, ${droppedText}` : label}
      style={styles.row}>
      <View style={styles.name}>
        <Typography>{name}</Typography>
        {droppedText ? (
          <Typography variant="secondary" style={styles.dropped}>
            {droppedText}
          </Typography>
        ) : null}
      </View>
      <Typography variant="strong" style={styles.count}>
        {incomingCount}
      </Typography>
      <Typography style={styles.count}>{currentCount}</Typography>
    </View>
  );
};

export const ComparisonTable: FC<{comparisons: TableComparison[]}> = ({
  comparisons,
}) => {
  const styles = useThemedStyles();
  const {formatText} = useFormatter();
  return (
    <View>
      <View aria-hidden style={styles.row}>
        <View style={styles.name} />
        {[messages.incomingColumn, messages.currentColumn].map(message => (
          <Typography key={message.id} variant="secondary" style={styles.count}>
            {formatText(message)}
          </Typography>
        ))}
      </View>
      {comparisons.map(comparison => (
        <ComparisonRow key={comparison.tableName} comparison={comparison} />
      ))}
    </View>
  );
};
