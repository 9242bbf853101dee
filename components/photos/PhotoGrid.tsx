import type {FC} from 'react';
import {View} from 'react-native';
import type {Photo} from '../../domain/records/photo';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {createThemedStyles, SPACING} from '../../helpers/theme';
import {Button} from '../Button';
import {photoMessages} from './messages';
import {listImagesNewestFirst} from './photoImages';
import {PhotoTile} from './PhotoTile';

export const GRID_COLUMN_COUNT = 3;
const MAX_TILE_COUNT = 2 * GRID_COLUMN_COUNT;

export const useGridStyles = createThemedStyles(colors => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.lg},
  // Just under a third, so that rounding cannot wrap the last tile of a row.
  tile: {borderColor: colors.background, borderWidth: 1, width: '33.33%'},
}));

/** The newest images of `photos` (oldest first), with a link to the rest. */
export const PhotoGrid: FC<{photos: readonly Photo[]}> = ({photos}) => {
  const styles = useGridStyles();
  const {formatText} = useFormatter();
  const {openScreen} = useNavigation();
  const images = listImagesNewestFirst(photos);

  if (images.length === 0) {
    return null;
  }
  return (
    <View>
      <View style={styles.grid}>
        {images.slice(0, MAX_TILE_COUNT).map(item => (
          <PhotoTile key={item.image.fileName} style={styles.tile} {...item} />
        ))}
      </View>
      {images.length > MAX_TILE_COUNT && (
        <Button
          variant="link"
          label={formatText(photoMessages.showAll, {count: images.length})}
          onPress={() =>
            openScreen('PhotoGallery', {photoIds: photos.map(({id}) => id)})
          }
        />
      )}
    </View>
  );
};
