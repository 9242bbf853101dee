import type {FC} from 'react';
import {Button} from '../../components/Button';
import {PageSection} from '../../components/layout/PageSection';
import {Sheet} from '../../components/layout/Sheet';
import {Typography} from '../../components/Typography';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {titleMessages} from '../../i18n/commonMessages';
import {selectBoats} from '../../store/rig/boats';
import {useStoreSelector} from '../../store/hooks';
import {BoatRow} from './BoatRow';
import {messages} from './messages';

export const BoatSwitcher: FC = () => {
  const {formatText} = useFormatter();
  const {openScreen} = useNavigation();
  const boats = useStoreSelector(selectBoats);
  const activeBoats = boats.filter(boat => !boat.archived);
  const archivedBoats = boats.filter(boat => boat.archived);

  return (
    <Sheet
      title={formatText(messages.title)}
      footer={
        <Button
          icon="plus"
          label={formatText(titleMessages.addBoat)}
          onPress={() => openScreen('BoatSetup', {})}
        />
      }>
      {boats.length === 0 && (
        <Typography>{formatText(messages.noBoats)}</Typography>
      )}
      {activeBoats.map(boat => (
        <BoatRow key={boat.id} boat={boat} />
      ))}
      {archivedBoats.length > 0 && (
        <PageSection title={formatText(messages.archived)} gap="md">
          <Typography variant="secondary">
            {formatText(messages.archivedHelp)}
          </Typography>
          {archivedBoats.map(boat => (
            <BoatRow key={boat.id} boat={boat} />
          ))}
        </PageSection>
      )}
    </Sheet>
  );
};
