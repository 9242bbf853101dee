import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/icons/IconButton';
import {WrapRow} from '../../components/layout/Stack';
import {photoMessages} from '../../components/photos/messages';
import type {PhotoImage} from '../../components/photos/photoImages';
import {Typography} from '../../components/Typography';
import {getCalendarDate} from '../../domain/dates';
import {useNavigation} from '../../helpers/navigation';
import {useDevice, useFormatter, useShowToast} from '../../helpers/services';
import {useColors} from '../../helpers/theme';
import {useConfirmDeletion} from '../../helpers/useConfirm';
import {useExclusiveCallback} from '../../helpers/useExclusiveCallback';
import {commonMessages} from '../../i18n/commonMessages';
import {getPhotoPath} from '../../store/directories';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {
  deletePhotoImage,
  selectCanDeleteImage,
} from '../../store/photos/photoDeletion';
import {selectIsPhotoPermanent} from '../../store/photos/photos';
import {messages} from './messages';

const styles = StyleSheet.create({button: {flexGrow: 1}});

interface PhotoActionsProps extends PhotoImage {
  isFileMissing: boolean;
}

export const PhotoActions: FC<PhotoActionsProps> = ({
  photo,
  image,
  isFileMissing,
}) => {
  const dispatch = useStoreDispatch();
  const colors = useColors();
  const {files, share} = useDevice();
  const {formatText} = useFormatter();
  const {openScreen, closeScreen} = useNavigation();
  const confirmDeletion = useConfirmDeletion();
  const showToast = useShowToast();
  const {id: photoId} = photo;
  const {fileName} = image;
  const isMarked = image !== photo.original;
  const isPermanent = useStoreSelector(state =>
    selectIsPhotoPermanent(state, photoId),
  );
  const canDelete = useStoreSelector(state =>
    selectCanDeleteImage(state, photoId, fileName),
  );

  const shareImage = useExclusiveCallback(async () => {
    const result = await share.shareFile({
      path: getPhotoPath(files, fileName),
      fileName: formatText(messages.shareFileName, {
        date: getCalendarDate(photo.takenAt),
        isMarked,
      }),
      mimeType: 'image/jpeg',
    });
    if (result === 'unavailable') {
      showToast({text: formatText(messages.shareUnavailable)});
    }
  });

  const requestDeletion = async (): Promise<void> => {
    const isConfirmed = await confirmDeletion({
      title: formatText(
        isMarked ? messages.deleteCopyTitle : messages.deletePhotoTitle,
      ),
      message: formatText(
        isMarked ? messages.deleteCopyText : messages.deletePhotoText,
        {count: photo.markedCopies.length},
      ),
    });
    if (!isConfirmed) {
      return;
    }
    dispatch(deletePhotoImage(photoId, fileName));
    if (!isMarked) {
      await closeScreen();
    }
  };

  return (
    <>
      {!canDelete && (
        <Typography variant="secondary">
          {formatText(messages.permanent)}
        </Typography>
      )}
      <WrapRow gap="xs">
        {canDelete && (
          <IconButton
            icon="delete"
            label={formatText(commonMessages.delete)}
            color={colors.alert}
            onPress={requestDeletion}
          />
        )}
        <IconButton
          icon="share-alt"
          label={formatText(commonMessages.share)}
          disabled={isFileMissing}
          onPress={shareImage}
        />
        {!isPermanent && (
          <Button
            variant="secondary"
            label={formatText(photoMessages.caption)}
            style={styles.button}
            onPress={() => openScreen('PhotoCaption', {photoId})}
          />
        )}
        <Button
          label={formatText(photoMessages.markUp)}
          disabled={isFileMissing}
          style={styles.button}
          onPress={() => openScreen('PhotoMarkup', {photoId, fileName})}
        />
      </WrapRow>
    </>
  );
};
