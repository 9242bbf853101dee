import type {FC} from 'react';
import {createTypicalRig} from '../../domain/rig/preview';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {useIsCompactLayout} from '../../helpers/useIsCompactLayout';
import {useStoreSelector} from '../../store/hooks';
import {EmptyState} from '../EmptyState';
import {RigSketch} from '../rig-diagram/RigSketch';
import {messages} from './messages';
import {PageScroll} from './PageScroll';

export const NoBoatPrompt: FC = () => {
  const {formatText} = useFormatter();
  const {openScreen} = useNavigation();
  // With large text, the sketch would push the button off the screen.
  const isCompact = useIsCompactLayout();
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
          illustration={
            !isCompact && (
              <RigSketch rig={createTypicalRig('sloop')} height={220} />
            )
          }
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
