import type {FC} from 'react';
import {ComponentRow} from '../../components/condition/ComponentRow';
import {EmptyState} from '../../components/EmptyState';
import {PageList} from '../../components/layout/PageList';
import {Screen} from '../../components/layout/Screen';
import {ListRow} from '../../components/ListRow';
import {RatingBadge} from '../../components/ratings/RatingBadge';
import type {ScreenParams} from '../../device/ports/screens';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {useOpenComponent} from '../../helpers/useOpenComponent';
import {formatLatestRating} from '../../i18n/statusText';
import {selectOpenFindings} from '../../store/inspections/findings';
import {useStoreSelector} from '../../store/hooks';
import {selectRig} from '../../store/rig/rig';
import {selectStatusesById} from '../../store/rig/rigStatus';
import {messages} from './messages';

export const DueList: FC<ScreenParams['DueList']> = ({
  boatId,
  title,
  recordIds,
}) => {
  const formatter = useFormatter();
  const {openScreen} = useNavigation();
  const openComponent = useOpenComponent();
  const rig = useStoreSelector(state => selectRig(state, boatId));
  const statusesById = useStoreSelector(state =>
    selectStatusesById(state, boatId),
  );
  const boatFindings = useStoreSelector(state =>
    selectOpenFindings(state, boatId),
  ).filter(finding => finding.type === 'boat');
  const items = recordIds.flatMap(
    id =>
      statusesById[id] ?? boatFindings.find(finding => finding.id === id) ?? [],
  );

  return (
    <Screen title={title} subtitle={rig?.boat.name}>
      {rig && (
        <PageList
          data={items}
          keyExtractor={item =>
            ('component' in item ? item.component : item).id
          }
          renderItem={({item}) =>
            'component' in item ? (
              <ComponentRow status={item} rig={rig} onSelect={openComponent} />
            ) : (
              <ListRow
                title={item.description}
                description={formatLatestRating(formatter, item)}
                trailing={<RatingBadge rating={item.rating} />}
                onPress={() => openScreen('BoatFinding', {findingId: item.id})}
              />
            )
          }
          ListEmptyComponent={
            <EmptyState
              icon="calendar"
              title={formatter.formatText(messages.emptyTitle)}
              text={formatter.formatText(messages.emptyText)}
            />
          }
        />
      )}
    </Screen>
  );
};
