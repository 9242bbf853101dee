import type {FC} from 'react';
import {View} from 'react-native';
import UiProgressBar from 'react-native-ui-lib/progressBar';
import {createThemedStyles, useColors} from '../helpers/theme';

const useThemedStyles = createThemedStyles(colors => ({
  track: {backgroundColor: colors.divider, height: 6},
}));

interface ProgressIndicatorProps {
  /** 0 to 1. */
  fraction: number;
  /** The accessible name. */
  label: string;
}

export const ProgressIndicator: FC<ProgressIndicatorProps> = ({
  fraction,
  label,
}) => {
  const styles = useThemedStyles();
  const colors = useColors();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}>
      <View aria-hidden>
        <UiProgressBar
          progress={percent}
          progressColor={colors.action}
          style={styles.track}
        />
      </View>
    </View>
  );
};
