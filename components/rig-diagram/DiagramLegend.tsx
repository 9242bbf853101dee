import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {symbolMessages} from '../../documents/diagram/diagramText';
import {drawSymbol, type SymbolName} from '../../documents/diagram/symbols';
import {useFormatter} from '../../helpers/services';
import {SPACING, useColors} from '../../helpers/theme';
import {WrapRow} from '../layout/Stack';
import {Typography} from '../Typography';
import {Drawing} from './Drawing';

const SYMBOL_SIZE = 16;
const SYMBOL_CENTER = {x: SYMBOL_SIZE / 2, y: SYMBOL_SIZE / 2};
const CONDITION_SYMBOLS: SymbolName[] = ['good', 'fair', 'poor', 'unrated'];

const styles = StyleSheet.create({
  legend: {columnGap: SPACING.sm + 2},
  symbol: {height: SYMBOL_SIZE, width: SYMBOL_SIZE},
});

export const DiagramLegend: FC<{hasPendingDefects: boolean}> = ({
  hasPendingDefects,
}) => {
  const {formatText} = useFormatter();
  const colors = useColors();
  const names = CONDITION_SYMBOLS.concat(hasPendingDefects ? ['pending'] : []);
  return (
    <WrapRow gap="xs" style={styles.legend}>
      {names.map(name => (
        <WrapRow key={name} gap="xs">
          <View style={styles.symbol}>
            <Drawing
              elements={drawSymbol(name, SYMBOL_CENTER, colors)}
              width={SYMBOL_SIZE}
              height={SYMBOL_SIZE}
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
