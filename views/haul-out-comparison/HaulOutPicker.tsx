import type {FC} from 'react';
import {PageList} from '../../components/layout/PageList';
import {PageSection} from '../../components/layout/PageSection';
import {ListRow} from '../../components/ListRow';
import type {CalendarDate} from '../../domain/records/common';
import type {HaulOut} from '../../domain/tension/haulOuts';
import {useBackInterceptor} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {commonMessages} from '../../i18n/commonMessages';
import {messages} from './messages';

interface HaulOutPickerProps {
  haulOuts: readonly HaulOut[];
  /** The haul-out that stays in the comparison. */
  keptDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  onCancel: () => void;
}

export const HaulOutPicker: FC<HaulOutPickerProps> = ({
  haulOuts,
  keptDate,
  onSelect,
  onCancel,
}) => {
  const {formatText, formatDate} = useFormatter();
  useBackInterceptor(true, onCancel);
  return (
    <PageList
      data={haulOuts.filter(({date}) => date !== keptDate)}
      keyExtractor={({date}) => date}
      renderItem={({item: {date, readingCount}}) => (
        <ListRow
          title={formatDate(date)}
          description={formatText(messages.readingCount, {count: readingCount})}
          onPress={() => onSelect(date)}
        />
      )}
      ListHeaderComponent={
        <PageSection
          title={formatText(messages.chooseTitle, {date: formatDate(keptDate)})}
          action={{label: formatText(commonMessages.cancel), onPress: onCancel}}
        />
      }
    />
  );
};
