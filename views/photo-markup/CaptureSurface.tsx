import {useRef, type FC} from 'react';
import {ActivityIndicator, PixelRatio, StyleSheet, View} from 'react-native';
import {PhotoFileImage} from '../../components/photos/PhotoFileImage';
import {Typography} from '../../components/Typography';
import {getFlattenedSize} from '../../domain/photos/imageSize';
import {getCanvasSize, type Mark} from '../../domain/photos/marks';
import type {StoredImage} from '../../domain/records/photo';
import {useFormatter} from '../../helpers/services';
import {createThemedStyles, SPACING, useColors} from '../../helpers/theme';
import {MarkLayer} from './MarkLayer';
import {messages} from './messages';

const useThemedStyles = createThemedStyles(colors => ({
  container: {overflow: 'hidden'},
  surface: {left: 0, position: 'absolute', top: 0},
  cover: {
    alignItems: 'center',
    backgroundColor: colors.topBar,
    flex: 1,
    gap: SPACING.md,
    justifyContent: 'center',
  },
}));

export interface CaptureRequest {
  image: StoredImage;
  marks: readonly Mark[];
  onLoad: (view: View) => void;
  onError: () => void;
}

/**
 * The photo and its marks at one screen pixel per pixel of the marked copy,
 * behind a progress cover. A capture has only the pixels of its view, so
 * capturing the editor's own canvas would blur a hairline crack.
 */
export const CaptureSurface: FC<CaptureRequest> = ({
  image,
  marks,
  onLoad,
  onError,
}) => {
  const styles = useThemedStyles();
  const colors = useColors();
  const {formatText} = useFormatter();
  const viewRef = useRef<View>(null);
  const {width, height} = getFlattenedSize(image);
  const layoutSize = {
    width: width / PixelRatio.get(),
    height: height / PixelRatio.get(),
  };

  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <View
        ref={viewRef}
        aria-hidden
        collapsable={false}
        style={[styles.surface, layoutSize]}>
        <PhotoFileImage
          fileName={image.fileName}
          fullSize={image}
          resizeMode="stretch"
          onLoad={() => viewRef.current && onLoad(viewRef.current)}
          onError={onError}
        />
        <MarkLayer marks={marks} canvas={getCanvasSize(image)} />
      </View>
      <View role="status" style={styles.cover}>
        <ActivityIndicator aria-hidden size="large" color={colors.onTopBar} />
        <Typography color={colors.onTopBar}>
          {formatText(messages.saving)}
        </Typography>
      </View>
    </View>
  );
};
