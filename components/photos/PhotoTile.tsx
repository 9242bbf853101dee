import {memo} from 'react';
import {Text, type StyleProp, type ViewStyle} from 'react-native';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {createThemedStyles, SPACING} from '../../helpers/theme';
import {Touchable} from '../Touchable';
import {photoMessages} from './messages';
import {PhotoFileImage} from './PhotoFileImage';
import {formatImageName, type PhotoImage} from './photoImages';

const MAX_LABEL_SCALE = 1.2;

const useThemedStyles = createThemedStyles(colors => ({
  tile: {aspectRatio: 1, backgroundColor: colors.surface, overflow: 'hidden'},
  label: {
    backgroundColor: colors.topBar,
    color: colors.onTopBar,
    fontSize: 12,
    lineHeight: 18,
    paddingHorizontal: SPACING.xs,
    position: 'absolute',
  },
  versionLabel: {left: 0, top: 0},
  dateLabel: {bottom: 0, right: 0},
}));

interface PhotoTileProps extends PhotoImage {
  /** Sets the width. The tile is square. */
  style: StyleProp<ViewStyle>;
}

/** A thumbnail that opens the viewer. It never decodes the full-size file. */
export const PhotoTile = memo<PhotoTileProps>(({photo, image, style}) => {
  const styles = useThemedStyles();
  const formatter = useFormatter();
  const {openScreen} = useNavigation();
  const versionMessage =
    image === photo.original ? photoMessages.original : photoMessages.marked;

  return (
    <Touchable
      aria-label={formatImageName(formatter, {photo, image})}
      onPress={() =>
        openScreen('PhotoViewer', {photoId: photo.id, fileName: image.fileName})
      }
      style={[styles.tile, style]}>
      <PhotoFileImage fileName={image.thumbnailFileName} />
      {photo.markedCopies.length > 0 && (
        <Text
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          style={[styles.label, styles.versionLabel]}>
          {formatter.formatText(versionMessage)}
        </Text>
      )}
      <Text
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={[styles.label, styles.dateLabel]}>
        {formatter.formatDate(photo.takenAt)}
      </Text>
    </Touchable>
  );
});
