import type {FC} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {useFormatter} from '../../helpers/services';
import {createThemedStyles, useColors} from '../../helpers/theme';
import {IconButton} from '../icons/IconButton';
import {photoMessages} from './messages';
import {PhotoFileImage} from './PhotoFileImage';
import {formatImageName, type PhotoImage} from './photoImages';
import {useStageLayout} from './useStageLayout';
import {NO_ZOOM, panZoom, scaleZoom} from './zoom';

const BUTTON_ZOOM_FACTOR = 2;
const MAX_SCALE = 16;

const useThemedStyles = createThemedStyles(colors => ({
  container: {flex: 1},
  buttons: {
    backgroundColor: colors.topBar,
    flexDirection: 'row',
    justifyContent: 'center',
  },
}));

interface ZoomablePhotoProps extends PhotoImage {
  onError?: () => void;
}

/** Pinch and drag work, and so do the buttons and a tap, which centers a detail. */
export const ZoomablePhoto: FC<ZoomablePhotoProps> = ({
  photo,
  image,
  onError,
}) => {
  const styles = useThemedStyles();
  const colors = useColors();
  const formatter = useFormatter();
  const {stageProps, stageSize, fittedSize} = useStageLayout(image);
  const zoom = useSharedValue(NO_ZOOM);
  const limits = {stageSize, fittedSize, maxScale: MAX_SCALE};
  const center = {x: stageSize.width / 2, y: stageSize.height / 2};

  const pinchGesture = Gesture.Pinch().onChange(
    ({scaleChange, focalX, focalY}) => {
      const focus = {x: focalX - center.x, y: focalY - center.y};
      zoom.set(scaleZoom(zoom.get(), scaleChange, focus, limits));
    },
  );
  const panGesture = Gesture.Pan()
    .averageTouches(true)
    .onChange(({changeX, changeY}) => {
      zoom.set(panZoom(zoom.get(), {x: changeX, y: changeY}, limits));
    });
  const tapGesture = Gesture.Tap().onStart(({x, y}) => {
    zoom.set(panZoom(zoom.get(), {x: center.x - x, y: center.y - y}, limits));
  });

  const zoomBy = (factor: number): void =>
    zoom.set(scaleZoom(zoom.get(), factor, {x: 0, y: 0}, limits));

  const zoomStyle = useAnimatedStyle(() => {
    const {x, y, scale} = zoom.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  return (
    <View style={styles.container}>
      <GestureDetector
        gesture={Gesture.Race(
          Gesture.Simultaneous(pinchGesture, panGesture),
          tapGesture,
        )}>
        <View {...stageProps}>
          <Animated.View
            accessible
            role="img"
            aria-label={formatImageName(formatter, {photo, image})}
            style={[fittedSize, zoomStyle]}>
            <PhotoFileImage
              fileName={image.fileName}
              fullSize={image}
              onError={onError}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.buttons}>
        <IconButton
          icon="zoom-out"
          label={formatter.formatText(photoMessages.zoomOut)}
          color={colors.onTopBar}
          onPress={() => zoomBy(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          icon="zoom-in"
          label={formatter.formatText(photoMessages.zoomIn)}
          color={colors.onTopBar}
          onPress={() => zoomBy(BUTTON_ZOOM_FACTOR)}
        />
      </View>
    </View>
  );
};
