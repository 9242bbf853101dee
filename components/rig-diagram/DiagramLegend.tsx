import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {symbolMessages} from '../../documents/diagram/diagramText';
import {
  drawLegendSymbol,
  LEGEND_CONDITIONS,
  LEGEND_SYMBOL_SIZE,
} from '../../documents/diagram/symbols';
import {useFormatter} from '../../helpers/services';
import {SPACING, useColors} from '../../helpers/theme';
import {Drawing} from '../Drawing';
import {WrapRow} from '../layout/Stack';
import {Typography} from '../Typography';

const styles = StyleSheet.create({
  legend: {columnGap: SPACING.lg},
  symbol: {height: LEGEND_SYMBOL_SIZE, width: LEGEND_SYMBOL_SIZE},
});

export const DiagramLegend: FC<{hasPendingDefects: boolean}> = ({
  hasPendingDefects,
}) => {
  const {formatText} = useFormatter();
  const colors = useColors();
  const names = LEGEND_CONDITIONS.concat(hasPendingDefects ? ['pending'] : []);
  return (
    <WrapRow gap="xs" style={styles.legend}>
      {names.map(name => (
        <WrapRow key={name} gap="xs">
          <View style={styles.symbol}>
            <Drawing
              elements={drawLegendSymbol(name, colors)}
              width={LEGEND_SYMBOL_SIZE}
              height={LEGEND_SYMBOL_SIZE}
            />
          </View>
          <Typography variant="secondary">
            {formatText(symbolMessages[name])}
          </Typography>
        </WrapRow>
      ))}
    </WrapRow>
  );
};
