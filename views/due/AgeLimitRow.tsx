import type {FC} from 'react';
import {ListRow} from '../../components/ListRow';
import {getAgeLimitStatus, type AgeLimitStatus} from '../../domain/forecast';
import type {CalendarDate} from '../../domain/records/common';
import type {Rig} from '../../domain/records/inspection';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {formatComponentCounts} from '../../i18n/componentCounts';
import type {Formatter} from '../../i18n/formatter';
import {AgeLimitMarker} from './LifeBar';
import {messages} from './messages';

const formatAgeLimitStatus = (
  formatter: Formatter,
  {reached, undated, firstDate}: AgeLimitStatus,
): string => {
  const {formatText} = formatter;
  const sentences: string[] = [];
  if (firstDate) {
    sentences.push(
      formatText(
        reached.length > 0 ? messages.limitReached : messages.limitAhead,
        {
          components: formatComponentCounts(formatter, reached),
          date: formatter.formatInstallDate(firstDate),
        },
      ),
    );
  }
  if (undated.length > 0) {
    sentences.push(
      formatText(messages.limitUndated, {
        components: formatComponentCounts(formatter, undated),
      }),
    );
  }
  return sentences.join(' ');
};

/** Also the chart's legend for the marker. */
export const AgeLimitRow: FC<{rig: Rig; today: CalendarDate}> = ({
  rig: {boat, components},
  today,
}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const {openScreen} = useNavigation();
  const years = boat.insurerAgeLimitYears;
  const openDetails = (): Promise<void> =>
    openScreen('BoatDetails', {boatId: boat.id});
  return years ? (
    <ListRow
      leading={<AgeLimitMarker />}
      title={formatText(messages.ageLimitYears, {years})}
      description={formatAgeLimitStatus(
        formatter,
        getAgeLimitStatus(components, years, today),
      )}
      onPress={openDetails}
    />
  ) : (
    <ListRow
      title={formatText(messages.ageLimit)}
      description={formatText(messages.noAgeLimit)}
      onPress={openDetails}
    />
  );
};
