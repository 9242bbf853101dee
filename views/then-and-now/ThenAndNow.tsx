import {useState, type FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/layout/Screen';
import {photoMessages} from '../../components/photos/messages';
import {useComponentPhotos} from '../../components/photos/useComponentPhotos';
import {SegmentedTabs} from '../../components/SegmentedTabs';
import type {ScreenParams} from '../../device/ports/screens';
import {useFormatter} from '../../helpers/services';
import {useComponentName} from '../../helpers/useComponentName';
import {ComparisonPane} from './ComparisonPane';
import {messages} from './messages';

const LAYOUTS = ['sideBySide', 'stacked'] as const;
type Layout = (typeof LAYOUTS)[number];

const styles = StyleSheet.create({
  sideBySide: {flex: 1, flexDirection: 'row', gap: 2},
  stacked: {flex: 1},
});

/** Starts with the oldest and the newest photo. The left is always older. */
export const ThenAndNow: FC<ScreenParams['ThenAndNow']> = ({componentId}) => {
  const {formatText} = useFormatter();
  const photos = useComponentPhotos(componentId);
  const componentName = useComponentName(componentId);
  const [layout, setLayout] = useState<Layout>('sideBySide');
  const lastIndex = photos.length - 1;
  const [beforeIndex, setBeforeIndex] = useState(0);
  const [afterIndex, setAfterIndex] = useState(lastIndex);

  return (
    <Screen
      title={formatText(photoMessages.thenAndNow)}
      subtitle={componentName}>
      <SegmentedTabs
        options={LAYOUTS.map(value => ({
          value,
          label: formatText(messages[value]),
        }))}
        value={layout}
        onChange={setLayout}
      />
      {photos.length > 1 ? (
        <View style={styles[layout]}>
          <ComparisonPane
            side={formatText(messages.before)}
            isWide={layout === 'stacked'}
            photos={photos}
            index={beforeIndex}
            minIndex={0}
            maxIndex={afterIndex - 1}
            onIndexChange={setBeforeIndex}
          />
          <ComparisonPane
            side={formatText(messages.after)}
            isWide={layout === 'stacked'}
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
