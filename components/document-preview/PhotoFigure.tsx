import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import type {DocumentPhoto} from '../../documents/model';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {SPACING} from '../../helpers/theme';
import {PhotoFileImage} from '../photos/PhotoFileImage';
import {Touchable} from '../Touchable';
import {Typography} from '../Typography';
import {messages} from './messages';

const MAX_IMAGE_HEIGHT = 240;

const styles = StyleSheet.create({
  figure: {gap: SPACING.xs, marginTop: SPACING.md},
});

/** The whole thumbnail, uncropped, so that no mark is hidden. It opens the viewer. */
export const PhotoFigure: FC<{photo: DocumentPhoto}> = ({
  photo: {photoId, image, caption},
}) => {
  const {formatText} = useFormatter();
  const {openScreen} = useNavigation();
  const aspectRatio = image.width / image.height;
  return (
    <Touchable
      aria-label={formatText(messages.openPhoto, {caption})}
      onPress={() =>
        openScreen('PhotoViewer', {photoId, fileName: image.fileName})
      }
      style={styles.figure}>
      <View style={{aspectRatio, maxWidth: MAX_IMAGE_HEIGHT * aspectRatio}}>
        <PhotoFileImage fileName={image.thumbnailFileName} />
      </View>
      <Typography variant="secondary">{caption}</Typography>
    </Touchable>
  );
};
