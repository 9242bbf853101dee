import type {FC} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {ExportFooter} from '../../components/backup/ExportFooter';
import {backupMessages} from '../../components/backup/messages';
import {ProblemNotice} from '../../components/backup/ProblemNotice';
import {useBackupTask} from '../../components/backup/useBackupTask';
import {useFileQuery} from '../../components/backup/useFileQuery';
import {Button} from '../../components/Button';
import {Icon} from '../../components/icons/Icon';
import {PageList} from '../../components/layout/PageList';
import {Screen} from '../../components/layout/Screen';
import {Stack} from '../../components/layout/Stack';
import {Notice} from '../../components/Notice';
import {useNavigation} from '../../helpers/navigation';
import {useDevice, useFormatter, useShowToast} from '../../helpers/services';
import {createThemedStyles, SPACING} from '../../helpers/theme';
import {useConfirmDeletion} from '../../helpers/useConfirm';
import {
  deleteOrphanPhotos,
  exportOrphanPhotos,
  listOrphanPhotos,
  type OrphanPhoto,
} from '../../store/backup/orphanPhotos';
import {messages} from './messages';

const COLUMN_COUNT = 3;

const useThemedStyles = createThemedStyles(colors => ({
  header: {paddingBottom: SPACING.lg},
  tile: {
    alignItems: 'center',
    aspectRatio: 1,
    backgroundColor: colors.surface,
    borderColor: colors.background,
    borderWidth: 1,
    justifyContent: 'center',
    width: `${100 / COLUMN_COUNT}%`,
  },
}));

const OrphanTile: FC<{photo: OrphanPhoto; index: number}> = ({
  photo,
  index,
}) => {
  const styles = useThemedStyles();
  const {files} = useDevice();
  const {formatText} = useFormatter();
  return (
    <View
      accessible
      role="img"
      aria-label={formatText(messages.photo, {number: index + 1})}
      style={styles.tile}>
      {photo.thumbnailPath ? (
        <Image
          source={{uri: files.getImageUri(photo.thumbnailPath)}}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="picture" />
      )}
    </View>
  );
};

export const OrphanPhotos: FC = () => {
  const styles = useThemedStyles();
  const {formatText} = useFormatter();
  const {closeScreen} = useNavigation();
  const confirmDeletion = useConfirmDeletion();
  const showToast = useShowToast();
  const {problem, runTask} = useBackupTask();
  const photos = useFileQuery(listOrphanPhotos) ?? [];

  const requestDeletion = async (): Promise<void> => {
    const isConfirmed = await confirmDeletion({
      title: formatText(messages.deleteTitle, {count: photos.length}),
      message: formatText(messages.deleteMessage),
    });
    if (isConfirmed && (await runTask(deleteOrphanPhotos)).ok) {
      showToast({text: formatText(messages.deleted)});
      await closeScreen();
    }
  };

  return (
    <Screen
      title={formatText(backupMessages.orphanPhotos)}
      footer={
        <ExportFooter
          saveLabel={formatText(messages.saveAll)}
          savedText={formatText(messages.saved)}
          createExport={exportOrphanPhotos}
        />
      }>
      <PageList
        data={photos}
        numColumns={COLUMN_COUNT}
        keyExtractor={photo => photo.path}
        renderItem={({item, index}) => (
          <OrphanTile photo={item} index={index} />
        )}
        ListHeaderComponent={
          <Stack style={styles.header}>
            <Notice text={formatText(messages.introduction)} />
            {problem && <ProblemNotice problem={problem} />}
            <Button
              variant="destructive"
              icon="delete"
              label={formatText(messages.deleteAll)}
              onPress={requestDeletion}
            />
          </Stack>
        }
      />
    </Screen>
  );
};
