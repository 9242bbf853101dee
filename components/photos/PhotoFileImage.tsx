import {useState, type FC} from 'react';
import {Image, View, type ImageProps} from 'react-native';
import type {Size} from '../../domain/photos/imageSize';
import {useDevice, useFormatter} from '../../helpers/services';
import {createThemedStyles} from '../../helpers/theme';
import {getPhotoPath} from '../../store/directories';
import {Icon} from '../icons/Icon';
import {Typography} from '../Typography';
import {photoMessages} from './messages';

/** Android crashes when it draws a bitmap of more than 100 MB. */
const MAX_DECODED_PIXEL_COUNT = 4096 * 4096;

const useThemedStyles = createThemedStyles(colors => ({
  image: {height: '100%', width: '100%'},
  placeholder: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    flex: 1,
    justifyContent: 'center',
  },
  placeholderText: {fontSize: 12, lineHeight: 16, textAlign: 'center'},
}));

interface PhotoFileImageProps extends Omit<ImageProps, 'source' | 'style'> {
  fileName: string;
  /** The file's pixel size. Without it, Android decodes at the view's size. */
  fullSize?: Size;
}

/** Fills its parent with a stored file, or a placeholder if it does not load. */
export const PhotoFileImage: FC<PhotoFileImageProps> = ({
  fileName,
  fullSize,
  onError,
  ...imageProps
}) => {
  const styles = useThemedStyles();
  const {files} = useDevice();
  const {formatText} = useFormatter();
  const [missingFileName, setMissingFileName] = useState<string>();
  const isDecodedInFull =
    fullSize && fullSize.width * fullSize.height <= MAX_DECODED_PIXEL_COUNT;

  if (missingFileName === fileName) {
    return (
      <View style={styles.placeholder}>
        <Icon name="file-unknown" />
        <Typography
          variant="secondary"
          maxFontSizeMultiplier={1.2}
          style={styles.placeholderText}>
          {formatText(photoMessages.fileMissing)}
        </Typography>
      </View>
    );
  }
  return (
    <Image
      aria-hidden
      source={{uri: files.getImageUri(getPhotoPath(files, fileName))}}
      style={styles.image}
      resizeMethod={isDecodedInFull ? 'none' : 'resize'}
      // Android fades images in, and a capture would record the fade.
      fadeDuration={0}
      onError={event => {
        setMissingFileName(fileName);
        onError?.(event);
      }}
      {...imageProps}
    />
  );
};
