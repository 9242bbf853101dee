import {StyleSheet} from 'react-native';
import {MAX_CONTENT_WIDTH, SPACING} from '../../helpers/theme';

export const contentStyles = StyleSheet.create({
  /** A padded column that is centered on a tablet. */
  column: {
    alignSelf: 'center',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.lg,
    width: '100%',
  },
  scrollContent: {flexGrow: 1, paddingVertical: SPACING.lg},
});
