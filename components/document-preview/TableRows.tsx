import type {FC} from 'react';
import {useWindowDimensions, View} from 'react-native';
import type {Column, Fact, TableCell} from '../../documents/model';
import {
  createThemedStyles,
  getDividerStyle,
  SPACING,
} from '../../helpers/theme';
import {Typography} from '../Typography';
import {CellText} from './CellText';

/** The window width, divided by the font scale, at which every column fits. */
const WIDE_LAYOUT_WIDTH = 700;

const useThemedStyles = createThemedStyles(colors => ({
  row: {
    ...getDividerStyle(colors),
    paddingVertical: SPACING.sm,
  },
  cells: {flexDirection: 'row', gap: SPACING.sm},
  total: {
    borderTopColor: colors.text,
    borderTopWidth: 2,
    paddingVertical: SPACING.sm,
  },
  titleCell: {flex: 3},
  valueCell: {flex: 2},
}));

const useIsWideLayout = (): boolean => {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale >= WIDE_LAYOUT_WIDTH;
};

/** A narrow layout has no header: each row labels its own values. */
export const TableHeader: FC<{columns: Column[]}> = ({columns}) => {
  const styles = useThemedStyles();
  if (!useIsWideLayout()) {
    return null;
  }
  return (
    <View style={[styles.row, styles.cells]}>
      {columns.map(({title, weight, align}) => (
        <Typography
          key={title}
          variant="label"
          style={{flex: weight, textAlign: align}}>
          {title}
        </Typography>
      ))}
    </View>
  );
};

interface TableRowProps {
  columns: Column[];
  cells: TableCell[];
}

export const TableRow: FC<TableRowProps> = ({columns, cells}) => {
  const styles = useThemedStyles();
  const isWideLayout = useIsWideLayout();
  const entries = columns.map((column, index) => ({
    column,
    cell: cells[index] ?? {text: ''},
  }));
  const inlineEntries = entries.filter(
    ({column}) => isWideLayout || !column.isSecondary,
  );
  const foldedEntries = entries.filter(entry => !inlineEntries.includes(entry));
  return (
    <View accessible style={styles.row}>
      <View style={styles.cells}>
        {inlineEntries.map(({column, cell}, index) => {
          const narrowStyle = index === 0 ? styles.titleCell : styles.valueCell;
          return (
            <View
              key={column.title}
              style={isWideLayout ? {flex: column.weight} : narrowStyle}>
              <CellText cell={cell} align={column.align} />
            </View>
          );
        })}
      </View>
      {foldedEntries.map(({column, cell}) => (
        <CellText
          key={column.title}
          cell={{...cell, text: cell.text && `${column.title}: ${cell.text}`}}
          isSecondary
        />
      ))}
    </View>
  );
};

export const TotalRow: FC<{total: Fact}> = ({total}) => {
  const styles = useThemedStyles();
  return (
    <View accessible style={[styles.total, styles.cells]}>
      <Typography variant="strong" style={styles.valueCell}>
        {total.label}
      </Typography>
      <View style={styles.titleCell}>
        <CellText cell={{...total, isStrong: true}} align="right" />
      </View>
    </View>
  );
};
