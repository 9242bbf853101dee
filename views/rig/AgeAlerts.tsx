import type {FC} from 'react';
import {UnknownAgeAlert} from '../../components/alerts/UnknownAgeAlert';
import {AttentionRow} from '../../components/AttentionRow';
import type {Id} from '../../domain/records/common';
import type {Component} from '../../domain/records/component';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {useColors} from '../../helpers/theme';
import {formatComponentCounts} from '../../i18n/componentCounts';
import type {Message} from '../../i18n/createMessages';
import {useStoreSelector} from '../../store/hooks';
import {selectAgeSummary} from '../../store/rig/rigStatus';
import {messages} from './messages';

export const AgeAlerts: FC<{boatId: Id}> = ({boatId}) => {
  const formatter = useFormatter();
  const colors = useColors();
  const {openScreen} = useNavigation();
  const {overdue, nearingEndOfLife, unknownAge} = useStoreSelector(state =>
    selectAgeSummary(state, boatId),
  );

  const formatAlert = (message: Message, components: Component[]): string =>
    formatter.formatText(message, {
      components: formatComponentCounts(formatter, components),
    });
  const openDue = (): Promise<void> => openScreen('Due', {boatId});

  return (
    <>
      {overdue.length > 0 && (
        <AttentionRow
          icon="clock-circle"
          text={formatAlert(messages.overdue, overdue)}
          colors={colors.condition.poor}
          onPress={openDue}
        />
      )}
      {nearingEndOfLife.length > 0 && (
        <AttentionRow
          icon="clock-circle"
          text={formatAlert(messages.dueSoon, nearingEndOfLife)}
          colors={{tint: colors.alertTint, text: colors.alert}}
          onPress={openDue}
        />
      )}
      <UnknownAgeAlert boatId={boatId} components={unknownAge} />
    </>
  );
};
