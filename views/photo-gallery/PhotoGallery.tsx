import {useMemo, type FC} from 'react';
import {StyleSheet} from 'react-native';
import {PageList} from '../../components/layout/PageList';
import {Screen} from '../../components/layout/Screen';
import {photoMessages} from '../../components/photos/messages';
import {
  GRID_COLUMN_COUNT,
  useGridStyles,
} from '../../components/photos/PhotoGrid';
import {listImagesNewestFirst} from '../../components/photos/photoImages';
import {PhotoTile} from '../../components/photos/PhotoTile';
import type {ScreenParams} from '../../device/ports/screens';
import {useFormatter} from '../../helpers/services';
import {useStoreSelector} from '../../store/hooks';

const INITIAL_ROW_COUNT = 7;

const styles = StyleSheet.create({
  content: {paddingHorizontal: 0, paddingVertical: 0},
});

export const PhotoGallery: FC<ScreenParams['PhotoGallery']> = ({photoIds}) => {
  const gridStyles = useGridStyles();
  const {formatText} = useFormatter();
  const photoTable = useStoreSelector(state => state.photos);
  const images = useMemo(
    () => listImagesNewestFirst(photoIds.flatMap(id => photoTable[id] ?? [])),
    [photoIds, photoTable],
  );

  return (
    <Screen title={formatText(photoMessages.title)}>
      <PageList
        data={images}
        numColumns={GRID_COLUMN_COUNT}
        initialNumToRender={INITIAL_ROW_COUNT}
        contentContainerStyle={styles.content}
        keyExtractor={({image}) => image.fileName}
        renderItem={({item}) => <PhotoTile style={gridStyles.tile} {...item} />}
      />
    </Screen>
  );
};
