import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import type {Component} from '../../domain/records/component';
import type {Rig} from '../../domain/records/inspection';
import {findLatestEntry} from '../../domain/tension/series';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {SPACING} from '../../helpers/theme';
import {formatComponentName} from '../../i18n/componentNames';
import {formatLastReading} from '../../i18n/tensionText';
import {useStoreSelector} from '../../store/hooks';
import {listComponentSeries} from '../../store/tension/tensionSeries';
import {PageSection} from '../layout/PageSection';
import {ListRow} from '../ListRow';
import {EntryChanges} from './EntryChanges';
import {SeriesCharts} from './SeriesCharts';

const styles = StyleSheet.create({section: {paddingTop: SPACING.xl}});

interface StayTrendProps {
  /** One stay, or a port and starboard pair. */
  components: readonly Component[];
  rig: Rig;
}

export const StayTrend = memo<StayTrendProps>(({components, rig}) => {
  const formatter = useFormatter();
  const {openScreen} = useNavigation();
  const stays = useStoreSelector(
    state => listComponentSeries(state, components),
    shallowEqual,
  );
  const [first] = components;
  if (!first) {
    return null;
  }

  return (
    <View style={styles.section}>
      <PageSection
        title={formatComponentName(formatter, {...first, side: 'center'}, rig)}>
        <SeriesCharts stays={stays} />
        {stays.map(({component, series}) => {
          const entry = findLatestEntry(series);
          return (
            <ListRow
              key={component.id}
              title={formatComponentName(formatter, component, rig, 'short')}
              description={entry && formatLastReading(formatter, entry)}
              onPress={() =>
                openScreen('ComponentDetail', {componentId: component.id})
              }>
              {entry && <EntryChanges entry={entry} />}
            </ListRow>
          );
        })}
      </PageSection>
    </View>
  );
});
