import {useState, type FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/layout/Screen';
import {photoMessages} from '../../components/photos/messages';
import {useComponentPhotos} from '../../components/photos/useComponentPhotos';
import type {ScreenParams} from '../../device/ports/screens';
import {useFormatter} from '../../helpers/services';
import {ComparisonPane} from './ComparisonPane';
import {messages} from './messages';

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row', gap: 2},
});

/** Starts with the oldest and the newest photo. The left is always older. */
export const ThenAndNow: FC<ScreenParams['ThenAndNow']> = ({componentId}) => {
  const {formatText} = useFormatter();
  const photos = useComponentPhotos(componentId);
  const lastIndex = photos.length - 1;
  const [beforeIndex, setBeforeIndex] = useState(0);
  const [afterIndex, setAfterIndex] = useState(lastIndex);

  return (
    <Screen title={formatText(photoMessages.thenAndNow)}>
      {photos.length > 1 ? (
        <View style={styles.panes}>
          <ComparisonPane
            side={formatText(messages.before)}
            photos={photos}
            index={beforeIndex}
            minIndex={0}
            maxIndex={afterIndex - 1}
            onIndexChange={setBeforeIndex}
          />
          <ComparisonPane
            side={formatText(messages.after)}
            photos={photos}
            index={afterIndex}
            minIndex={beforeIndex + 1}
            maxIndex={lastIndex}
            onIndexChange={setAfterIndex}
          />
        </View>
      ) : (
        <EmptyState
          icon="picture"
          title={formatText(messages.emptyTitle)}
          text={formatText(messages.emptyText)}
        />
      )}
    </Screen>
  );
};
