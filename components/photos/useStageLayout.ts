import {useState} from 'react';
import type {ViewProps} from 'react-native';
import {fitSize, type Size} from '../../domain/photos/imageSize';
import {createThemedStyles} from '../../helpers/theme';

const useThemedStyles = createThemedStyles(colors => ({
  stage: {
    alignItems: 'center',
    backgroundColor: colors.topBar,
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
  },
}));

interface StageLayout {
  /** For the black view that centers the photo. */
  stageProps: ViewProps;
  stageSize: Size;
  /** The size at which the whole photo fits on the stage. */
  fittedSize: Size;
}

export const useStageLayout = (imageSize: Size): StageLayout => {
  const styles = useThemedStyles();
  const [stageSize, setStageSize] = useState<Size>({width: 0, height: 0});
  return {
    stageProps: {
      style: styles.stage,
      onLayout: ({nativeEvent: {layout}}) =>
        setStageSize({width: layout.width, height: layout.height}),
    },
    stageSize,
    fittedSize: fitSize(imageSize, stageSize),
  };
};
