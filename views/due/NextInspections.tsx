import type {FC} from 'react';
import {Badge} from '../../components/Badge';
import {PageSection} from '../../components/layout/PageSection';
import {ListRow} from '../../components/ListRow';
import {Typography} from '../../components/Typography';
import {BUNDLED_TEMPLATES} from '../../content/checklists';
import {
  addCalendarMonths,
  INSPECTION_SCHEDULES,
  isMostlyChecked,
} from '../../domain/forecast';
import {countItems} from '../../domain/inspections/itemCounts';
import type {CalendarDate, Id} from '../../domain/records/common';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {formatCheckedCount} from '../../i18n/inspectionText';
import {useStoreSelector} from '../../store/hooks';
import {
  selectCompletedInspections,
  selectLastCompletions,
} from '../../store/inspections/inspections';
import {selectToday} from '../../store/runtime';
import {messages} from './messages';

/** An undefined `dueDate` means that the inspection has never been done. */
const DueDate: FC<{dueDate: CalendarDate | undefined}> = ({dueDate}) => {
  const {formatText, formatDate} = useFormatter();
  const today = useStoreSelector(selectToday);
  if (!dueDate) {
    return <Badge icon="clock-circle" label={formatText(messages.dueNow)} />;
  }
  const date = formatDate(dueDate);
  return dueDate > today ? (
    <Typography>{formatText(messages.dueOn, {date})}</Typography>
  ) : (
    <Badge icon="clock-circle" label={formatText(messages.dueSince, {date})} />
  );
};

export const NextInspections: FC<{boatId: Id}> = ({boatId}) => {
  const formatter = useFormatter();
  const {formatText, formatDate} = formatter;
  const {openTab} = useNavigation();
  const lastCompletions = useStoreSelector(state =>
    selectLastCompletions(state, boatId),
  );
  const inspections = useStoreSelector(state =>
    selectCompletedInspections(state, boatId),
  );
  return (
    <PageSection title={formatText(messages.inspections)}>
      {INSPECTION_SCHEDULES.map(({templateId, intervalMonths}) => {
        const last = lastCompletions[templateId];
        const lastCounted = inspections.find(
          inspection =>
            inspection.templateId === templateId && isMostlyChecked(inspection),
        );
        const description = last
          ? formatText(messages.lastDone, {
              intervalMonths,
              isCounted: last === lastCounted,
              date: formatDate(last.completedAt),
              checkedCount: formatCheckedCount(
                formatter,
                countItems(last.answers),
              ),
            })
          : formatText(messages.neverDone, {intervalMonths});
        return (
          <ListRow
            key={templateId}
            title={BUNDLED_TEMPLATES[templateId].name}
            description={description}
            onPress={() => openTab('Inspect')}>
            <DueDate
              dueDate={
                lastCounted &&
                addCalendarMonths(lastCounted.completedAt, intervalMonths)
              }
            />
          </ListRow>
        );
      })}
    </PageSection>
  );
};
