import {useMemo, type FC} from 'react';
import {createRowKey, PageList} from '../../components/layout/PageList';
import {Screen} from '../../components/layout/Screen';
import {tensionMessages} from '../../components/tension/messages';
import {ReadingRow} from '../../components/tension/ReadingRow';
import {Typography} from '../../components/Typography';
import type {ScreenParams} from '../../device/ports/screens';
import {useFormatter} from '../../helpers/services';
import {useComponentName} from '../../helpers/useComponentName';
import {useStoreSelector} from '../../store/hooks';
import {selectSeries} from '../../store/tension/tensionSeries';
import {messages} from './messages';

export const TensionReadings: FC<ScreenParams['TensionReadings']> = ({
  componentId,
}) => {
  const {formatText} = useFormatter();
  const componentName = useComponentName(componentId);
  const series = useStoreSelector(state => selectSeries(state, componentId));
  const entries = useMemo(() => [...series].reverse(), [series]);
  return (
    <Screen title={formatText(messages.title)} subtitle={componentName}>
      <PageList
        data={entries}
        keyExtractor={({readingId}, index) => createRowKey(readingId, index)}
        renderItem={({item}) => <ReadingRow entry={item} />}
        ListEmptyComponent={
          <Typography variant="secondary">
            {formatText(tensionMessages.noComponentReadings)}
          </Typography>
        }
      />
    </Screen>
  );
};
