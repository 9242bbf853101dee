import type {FC} from 'react';
import {View} from 'react-native';
import {Stack} from '../../components/layout/Stack';
import {Typography} from '../../components/Typography';
import type {DrawingId} from '../../content/articles/article';
import {CORNER_RADIUS, createThemedStyles, SPACING} from '../../helpers/theme';
import {ChainplateSection} from './drawings/ChainplateSection';
import {LabeledRig} from './drawings/LabeledRig';
import {SpreaderAngle} from './drawings/SpreaderAngle';
import {SwageFaults} from './drawings/SwageFaults';

const DRAWINGS: Record<DrawingId, FC> = {
  labeledRig: LabeledRig,
  swageFaults: SwageFaults,
  chainplateSection: ChainplateSection,
  spreaderAngle: SpreaderAngle,
};

const useThemedStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: CORNER_RADIUS,
    paddingVertical: SPACING.md,
  },
}));

interface ArticleFigureProps {
  drawingId: DrawingId;
  /** The accessible name. */
  description: string;
  caption: string;
}

export const ArticleFigure: FC<ArticleFigureProps> = ({
  drawingId,
  description,
  caption,
}) => {
  const styles = useThemedStyles();
  const Drawing = DRAWINGS[drawingId];
  return (
    <Stack gap="sm">
      <View accessible role="img" aria-label={description} style={styles.frame}>
        <Drawing />
      </View>
      <Typography variant="secondary">{caption}</Typography>
    </Stack>
  );
};
