import {useState, type FC} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import type {Option} from '../../components/forms/option';
import {contentStyles} from '../../components/layout/contentStyles';
import {Screen} from '../../components/layout/Screen';
import {photoMessages} from '../../components/photos/messages';
import type {PhotoImage} from '../../components/photos/photoImages';
import {usePhotoImage} from '../../components/photos/usePhotoImage';
import {ZoomablePhoto} from '../../components/photos/ZoomablePhoto';
import {SegmentedTabs} from '../../components/SegmentedTabs';
import {Typography} from '../../components/Typography';
import type {ScreenParams} from '../../device/ports/screens';
import type {Photo} from '../../domain/records/photo';
import {useFormatter} from '../../helpers/services';
import {SPACING} from '../../helpers/theme';
import {useComponentName} from '../../helpers/useComponentName';
import type {Formatter} from '../../i18n/formatter';
import {messages} from './messages';
import {PhotoActions} from './PhotoActions';

const styles = StyleSheet.create({
  captionScroll: {flexGrow: 0, maxHeight: 112},
  caption: {paddingVertical: SPACING.sm},
});

const listVersionOptions = (
  {formatText}: Formatter,
  {original, markedCopies}: Photo,
): Option<string>[] => [
  {value: original.fileName, label: formatText(photoMessages.original)},
  ...markedCopies.map(({fileName}, index) => ({
    value: fileName,
    label:
      markedCopies.length > 1
        ? formatText(messages.numberedCopy, {number: index + 1})
        : formatText(photoMessages.marked),
  })),
];

const formatImageDates = (
  {formatText, formatDate}: Formatter,
  {photo, image}: PhotoImage,
): string => {
  const markedCopy = photo.markedCopies.find(copy => copy === image);
  const date = formatDate(photo.takenAt);
  const markedDate = formatDate(markedCopy?.createdAt ?? photo.takenAt);
  return formatText(
    markedDate === date ? messages.added : messages.addedAndMarked,
    {date, markedDate},
  );
};

export const PhotoViewer: FC<ScreenParams['PhotoViewer']> = ({
  photoId,
  fileName: initialFileName,
}) => {
  const formatter = useFormatter();
  const [fileName, setFileName] = useState(initialFileName);
  const photoImage = usePhotoImage(photoId, fileName);
  const markedCopies = photoImage?.photo.markedCopies ?? [];
  const [copyCount, setCopyCount] = useState(markedCopies.length);
  const [missingFileName, setMissingFileName] = useState<string>();
  const componentName = useComponentName(photoImage?.photo.componentId ?? '');
  const title = componentName ?? formatter.formatText(messages.title);

  // Returning from markup shows the copy that was just saved.
  if (markedCopies.length !== copyCount) {
    setCopyCount(markedCopies.length);
    setFileName(markedCopies.at(-1)?.fileName);
  }

  if (!photoImage) {
    return <Screen title={title} />;
  }
  const {photo, image} = photoImage;
  return (
    <Screen
      title={title}
      subtitle={formatImageDates(formatter, photoImage)}
      footer={
        <PhotoActions
          {...photoImage}
          isFileMissing={image.fileName === missingFileName}
        />
      }>
      {markedCopies.length > 0 && (
        <SegmentedTabs
          options={listVersionOptions(formatter, photo)}
          value={image.fileName}
          onChange={setFileName}
        />
      )}
      <ZoomablePhoto
        {...photoImage}
        onError={() => setMissingFileName(image.fileName)}
      />
      {photo.caption !== '' && (
        <ScrollView tabIndex={0} style={styles.captionScroll}>
          <Typography style={[contentStyles.column, styles.caption]}>
            {photo.caption}
          </Typography>
        </ScrollView>
      )}
    </Screen>
  );
};
