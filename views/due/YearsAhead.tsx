import type {FC} from 'react';
import {View} from 'react-native';
import {PageSection} from '../../components/layout/PageSection';
import {Typography} from '../../components/Typography';
import {createYearAxis, listForecastGroups} from '../../domain/forecast';
import type {Rig} from '../../domain/records/inspection';
import {useFormatter} from '../../helpers/services';
import {useStoreSelector} from '../../store/hooks';
import {selectComponentStatuses} from '../../store/rig/rigStatus';
import {selectToday} from '../../store/runtime';
import {AgeLimitRow} from './AgeLimitRow';
import {ForecastRow} from './ForecastRow';
import {YearLabels} from './LifeBar';
import {messages} from './messages';

export const YearsAhead: FC<{rig: Rig}> = ({rig}) => {
  const {formatText} = useFormatter();
  const today = useStoreSelector(selectToday);
  const statuses = useStoreSelector(state =>
    selectComponentStatuses(state, rig.boat.id),
  );
  const groups = listForecastGroups(statuses);
  const axis = createYearAxis(groups, today);
  const hasGroups = groups.length > 0;
  return (
    <PageSection title={formatText(messages.yearsAhead)} gap="sm">
      <Typography variant="secondary">
        {formatText(hasGroups ? messages.chartCaption : messages.nothingAhead)}
      </Typography>
      {hasGroups && (
        <View>
          {groups.length > 2 && <YearLabels axis={axis} />}
          {groups.map(group => (
            <ForecastRow
              key={group.key}
              group={group}
              boat={rig.boat}
              axis={axis}
              today={today}
            />
          ))}
          <YearLabels axis={axis} />
        </View>
      )}
      <AgeLimitRow rig={rig} today={today} />
    </PageSection>
  );
};
