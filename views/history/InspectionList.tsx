import {useMemo, useState, type FC} from 'react';
import {RadioControl} from '../../components/forms/RadioControl';
import {EmptyState} from '../../components/EmptyState';
import {createRowKey, PageList} from '../../components/layout/PageList';
import type {Id} from '../../domain/records/common';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {useStoreSelector} from '../../store/hooks';
import {selectCompletedInspections} from '../../store/inspections/inspections';
import {ALL_TEMPLATES, listFilterOptions} from './filterOptions';
import {InspectionRow} from './InspectionRow';
import {messages} from './messages';

export const InspectionList: FC<{boatId: Id}> = ({boatId}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const {openTab} = useNavigation();
  const [filter, setFilter] = useState(ALL_TEMPLATES);
  const inspections = useStoreSelector(state =>
    selectCompletedInspections(state, boatId),
  );
  const checklistSnapshots = useStoreSelector(
    state => state.checklistSnapshots,
  );
  const filterOptions = useMemo(
    () => listFilterOptions(formatter, inspections, checklistSnapshots),
    [checklistSnapshots, formatter, inspections],
  );
  const matches = useMemo(
    () =>
      filter === ALL_TEMPLATES
        ? inspections
        : inspections.filter(({templateId}) => templateId === filter),
    [filter, inspections],
  );

  return (
    <PageList
      data={matches}
      keyExtractor={({id}, index) => createRowKey(id, index)}
      renderItem={({item, index}) => (
        <InspectionRow inspection={item} previous={matches[index - 1]} />
      )}
      ListHeaderComponent={
        inspections.length > 0 ? (
          <RadioControl
            label={formatText(messages.filter)}
            isLabelHidden
            options={filterOptions}
            value={filter}
            onChange={setFilter}
          />
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          icon="history"
          title={formatText(messages.emptyTitle)}
          text={formatText(messages.emptyText)}
          action={{
            label: formatText(messages.start),
            onPress: () => openTab('Inspect'),
          }}
        />
      }
    />
  );
};
