import type {FC} from 'react';
import {StyleSheet, View, type DimensionValue} from 'react-native';
import {Typography} from '../../components/Typography';
import type {YearAxis} from '../../domain/forecast';
import type {CalendarDate} from '../../domain/records/common';
import {createThemedStyles, SPACING} from '../../helpers/theme';

const TRACK_HEIGHT = 24;
const MARKER_SIZE = 14;

const useThemedStyles = createThemedStyles(colors => ({
  intervals: {flexDirection: 'row'},
  interval: {borderLeftColor: colors.outline, borderLeftWidth: 1, flex: 1},
  tickLabel: {fontSize: 13, paddingLeft: SPACING.xs},
  track: {
    backgroundColor: colors.surface,
    height: TRACK_HEIGHT,
    justifyContent: 'center',
  },
  bar: {borderRadius: 3, height: 12, minWidth: 4},
  marker: {
    backgroundColor: colors.background,
    borderColor: colors.text,
    borderWidth: 2.5,
    height: MARKER_SIZE,
    transform: [{rotate: '45deg'}],
    width: MARKER_SIZE,
  },
  markerPosition: {marginLeft: -MARKER_SIZE / 2, position: 'absolute'},
}));

const toPercent = (fraction: number): DimensionValue => `${fraction * 100}%`;

export const AgeLimitMarker: FC = () => (
  <View style={useThemedStyles().marker} />
);

/** Screen readers skip it: each row states its own date. */
export const YearLabels: FC<{axis: YearAxis}> = ({axis}) => {
  const styles = useThemedStyles();
  return (
    <View aria-hidden style={styles.intervals}>
      {axis.tickYears.map(year => (
        <View key={year} style={styles.interval}>
          <Typography
            variant="label"
            maxFontSizeMultiplier={1.4}
            numberOfLines={1}
            style={styles.tickLabel}>
            {year}
          </Typography>
        </View>
      ))}
    </View>
  );
};

interface LifeBarProps {
  axis: YearAxis;
  startDate: CalendarDate;
  endDate: CalendarDate;
  ageLimitDate?: CalendarDate;
  color: string;
}

export const LifeBar: FC<LifeBarProps> = ({
  axis,
  startDate,
  endDate,
  ageLimitDate,
  color,
}) => {
  const styles = useThemedStyles();
  const start = axis.getPosition(startDate);
  const end = axis.getPosition(endDate);
  return (
    <View style={styles.track}>
      <View style={[StyleSheet.absoluteFill, styles.intervals]}>
        {axis.tickYears.map(year => (
          <View key={year} style={styles.interval} />
        ))}
      </View>
      <View
        style={[
          styles.bar,
          {
            backgroundColor: color,
            left: toPercent(start),
            width: toPercent(end - start),
          },
        ]}
      />
      {ageLimitDate ? (
        <View
          style={[
            styles.markerPosition,
            {left: toPercent(axis.getPosition(ageLimitDate))},
          ]}>
          <AgeLimitMarker />
        </View>
      ) : null}
    </View>
  );
};
