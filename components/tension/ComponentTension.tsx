import {useMemo, type FC} from 'react';
import {isStay} from '../../domain/componentKinds';
import type {Id} from '../../domain/records/common';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {selectComponent} from '../../store/rig/components';
import {useStoreSelector} from '../../store/hooks';
import {selectSeries} from '../../store/tension/tensionSeries';
import {Button} from '../Button';
import {PageSection} from '../layout/PageSection';
import {Typography} from '../Typography';
import {tensionMessages} from './messages';
import {ReadingRow} from './ReadingRow';
import {SeriesCharts} from './SeriesCharts';

const LISTED_READING_COUNT = 3;

/** The Tension section of a component's page. A fitting with no readings has none. */
export const ComponentTension: FC<{componentId: Id}> = ({componentId}) => {
  const {formatText} = useFormatter();
  const {openScreen} = useNavigation();
  const component = useStoreSelector(state =>
    selectComponent(state, componentId),
  );
  const series = useStoreSelector(state => selectSeries(state, componentId));
  const stays = useMemo(
    () => (component ? [{component, series}] : []),
    [component, series],
  );
  const title = formatText(tensionMessages.tension);

  if (series.length === 0) {
    return component?.status === 'active' && isStay(component) ? (
      <PageSection title={title}>
        <Typography variant="secondary">
          {formatText(tensionMessages.noComponentReadings)}
        </Typography>
      </PageSection>
    ) : null;
  }
  return (
    <PageSection title={title}>
      <SeriesCharts stays={stays} />
      {series
        .slice(-LISTED_READING_COUNT)
        .reverse()
        .map(entry => (
          <ReadingRow key={entry.readingId} entry={entry} />
        ))}
      {series.length > LISTED_READING_COUNT && (
        <Button
          variant="link"
          label={formatText(tensionMessages.showAllReadings, {
            count: series.length,
          })}
          onPress={() => openScreen('TensionReadings', {componentId})}
        />
      )}
    </PageSection>
  );
};
