import type {FC} from 'react';
import type {Boat} from '../../domain/records/boat';
import type {Id} from '../../domain/records/common';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {useColors} from '../../helpers/theme';
import {Icon} from '../icons/Icon';
import {ListRow} from '../ListRow';
import {messages} from './messages';

/** It explains itself until the boat has details, and never blocks an export. */
export const BoatDetailsLink: FC<{boat: Boat; inspectionId?: Id}> = ({
  boat,
  inspectionId,
}) => {
  const {formatText} = useFormatter();
  const {openScreen} = useNavigation();
  const colors = useColors();
  const hasDetails = Object.keys(boat.details).length > 0;
  return (
    <ListRow
      leading={<Icon name="idcard" color={colors.action} />}
      title={formatText(
        hasDetails ? messages.editBoatDetails : messages.addBoatDetails,
      )}
      description={
        hasDetails ? undefined : formatText(messages.boatDetailsHint)
      }
      onPress={() => openScreen('BoatDetails', {boatId: boat.id, inspectionId})}
    />
  );
};
