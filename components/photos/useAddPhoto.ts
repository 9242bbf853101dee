import {AccessibilityInfo} from 'react-native';
import type {PhotoSource} from '../../device/ports/photos';
import type {Id} from '../../domain/records/common';
import type {PhotoTarget} from '../../domain/records/photo';
import {useNavigation} from '../../helpers/navigation';
import {useDevice, useFormatter, useShowToast} from '../../helpers/services';
import {useAskChoice} from '../../helpers/useAskChoice';
import {useConfirm} from '../../helpers/useConfirm';
import {useStoreDispatch} from '../../store/hooks';
import {addPhoto} from '../../store/photos/photoEditing';
import {photoErrorMessages, photoMessages} from './messages';

interface AddPhotoRequest extends PhotoTarget {
  isDefect: boolean;
}

/** Resolves to the new photo's id, or to undefined when none was added. */
type AddPhoto = (request: AddPhotoRequest) => Promise<Id | undefined>;

/** Asks for the source, stores the photo and explains any failure. */
export const useAddPhoto = (): AddPhoto => {
  const dispatch = useStoreDispatch();
  const {photos} = useDevice();
  const {formatText} = useFormatter();
  const {openScreen} = useNavigation();
  const askChoice = useAskChoice();
  const askToConfirm = useConfirm();
  const showToast = useShowToast();

  const askSource = (): Promise<PhotoSource | undefined> =>
    askChoice({
      title: formatText(photoMessages.addPhoto),
      options: [
        {
          value: 'camera',
          label: formatText(photoMessages.camera),
          variant: 'primary',
        },
        {value: 'library', label: formatText(photoMessages.library)},
      ],
    });

  const explainDenial = async (source: PhotoSource): Promise<void> => {
    const isConfirmed = await askToConfirm({
      title: formatText(photoMessages[`${source}DeniedTitle`]),
      message: formatText(photoMessages.deniedText),
      confirmLabel: formatText(photoMessages.openSettings),
      cancelLabel: formatText(photoMessages.notNow),
    });
    if (isConfirmed) {
      await photos
        .openSystemSettings()
        .catch(() =>
          showToast({text: formatText(photoMessages.settingsUnavailable)}),
        );
    }
  };

  return async ({isDefect, ...target}) => {
    const source = await askSource();
    if (!source) {
      return undefined;
    }
    const result = await dispatch(addPhoto(target, source));
    if (!result.ok) {
      if (result.error === 'denied') {
        await explainDenial(source);
      } else if (result.error !== 'cancelled') {
        showToast({text: formatText(photoErrorMessages[result.error])});
      }
      return undefined;
    }
    const photoId = result.value;
    // A routine photo must not interrupt a checklist. Its tile confirms it.
    if (target.inspectionId && !isDefect) {
      AccessibilityInfo.announceForAccessibility(
        formatText(photoMessages.added),
      );
    } else {
      await openScreen('PhotoMarkup', {photoId});
    }
    return photoId;
  };
};
