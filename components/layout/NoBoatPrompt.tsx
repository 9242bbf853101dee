import type {FC} from 'react';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {useStoreSelector} from '../../store/hooks';
import {EmptyState} from '../EmptyState';
import {messages} from './messages';
import {PageScroll} from './PageScroll';

export const NoBoatPrompt: FC = () => {
  const {formatText} = useFormatter();
  const {openScreen} = useNavigation();
  const hasArchivedBoats = useStoreSelector(state =>
    Object.values(state.boats).some(boat => boat.archived),
  );

  return (
    <PageScroll>
      {hasArchivedBoats ? (
        <EmptyState
          icon="inbox"
          title={formatText(messages.archivedTitle)}
          text={formatText(messages.archivedText)}
          action={{
            label: formatText(messages.showBoats),
            onPress: () => openScreen('BoatSwitcher', {}),
          }}
        />
      ) : (
        <EmptyState
          icon="compass"
          title={formatText(messages.noBoatTitle)}
          text={formatText(messages.noBoatText)}
          action={{
            label: formatText(messages.addFirstBoat),
            onPress: () => openScreen('BoatSetup', {}),
          }}
        />
      )}
    </PageScroll>
  );
};
