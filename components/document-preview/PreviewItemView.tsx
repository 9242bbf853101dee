import type {FC} from 'react';
import {View} from 'react-native';
import {
  CORNER_RADIUS,
  createThemedStyles,
  getDividerStyle,
  SPACING,
} from '../../helpers/theme';
import {RigDiagram} from '../rig-diagram/RigDiagram';
import {TensionChart} from '../tension/TensionChart';
import {Typography} from '../Typography';
import {CellText} from './CellText';
import {PhotoFigure} from './PhotoFigure';
import type {PreviewItem} from './previewItems';
import {TableHeader, TableRow, TotalRow} from './TableRows';

const useThemedStyles = createThemedStyles(colors => ({
  heading: {
    borderBottomColor: colors.text,
    borderBottomWidth: 2,
    paddingBottom: SPACING.xs,
    paddingTop: SPACING.xl,
  },
  subheading: {paddingTop: SPACING.lg},
  block: {gap: SPACING.xs, paddingTop: SPACING.md},
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  fact: {
    ...getDividerStyle(colors),
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
    width: '50%',
  },
  count: {
    backgroundColor: colors.surface,
    borderRadius: CORNER_RADIUS,
    flexBasis: '30%',
    flexGrow: 1,
    minWidth: 108,
    padding: SPACING.sm,
  },
  notice: {
    backgroundColor: colors.surface,
    borderRadius: CORNER_RADIUS,
    gap: SPACING.sm,
    marginTop: SPACING.md,
    padding: SPACING.md,
  },
  signature: {
    borderTopColor: colors.outline,
    borderTopWidth: 1,
    marginTop: SPACING.xl,
  },
}));

export const PreviewItemView: FC<{item: PreviewItem}> = ({item}) => {
  const styles = useThemedStyles();
  switch (item.type) {
    case 'heading':
      return (
        <View style={styles.heading}>
          <Typography variant="heading">{item.text}</Typography>
        </View>
      );
    case 'subheading':
      return (
        <Typography role="heading" variant="strong" style={styles.subheading}>
          {item.text}
        </Typography>
      );
    case 'paragraph':
      return <Typography style={styles.block}>{item.text}</Typography>;
    case 'footnote':
      return (
        <Typography variant="secondary" style={styles.block}>
          {item.text}
        </Typography>
      );
    case 'facts':
      return (
        <View style={styles.grid}>
          {item.facts.map(fact => (
            <View key={fact.label} accessible style={styles.fact}>
              <Typography variant="secondary">{fact.label}</Typography>
              <CellText cell={fact} />
            </View>
          ))}
        </View>
      );
    case 'counts':
      return (
        <View style={[styles.block, styles.grid]}>
          {item.counts.map(({label, text, condition}, index) => (
            <View key={index} accessible style={styles.count}>
              <Typography role={undefined} variant="title">
                {text}
              </Typography>
              <CellText cell={{text: label, condition}} isSecondary />
            </View>
          ))}
        </View>
      );
    case 'notice':
      return (
        <View style={styles.notice}>
          <Typography role="heading" variant="strong">
            {item.title}
          </Typography>
          {item.lines.map((line, index) => (
            <CellText key={index} cell={line} />
          ))}
        </View>
      );
    case 'finding':
      return (
        <View accessible style={styles.block}>
          <Typography variant="strong">{item.title}</Typography>
          <CellText cell={{...item.rating, detail: item.source}} />
          {item.note ? <Typography>{item.note}</Typography> : null}
        </View>
      );
    case 'declaration':
      return (
        <View style={styles.block}>
          <Typography>{item.text}</Typography>
          {item.signatureLabels.map(label => (
            <View key={label} style={styles.signature}>
              <Typography variant="secondary">{label}</Typography>
            </View>
          ))}
        </View>
      );
    case 'tableHeader':
      return <TableHeader columns={item.columns} />;
    case 'tableRow':
      return <TableRow columns={item.columns} cells={item.cells} />;
    case 'total':
      return <TotalRow total={item.total} />;
    case 'photo':
      return <PhotoFigure photo={item.photo} />;
    case 'diagram':
      return (
        <View style={styles.block}>
          <RigDiagram
            rig={item.rig}
            conditionsById={item.conditionsById}
            pendingDefectIds={item.pendingDefectIds}
          />
        </View>
      );
    case 'chart':
      return (
        <View style={styles.block}>
          <Typography variant="strong">{item.chart.title}</Typography>
          <TensionChart data={item.chart.data} />
        </View>
      );
  }
};
