import type {FC} from 'react';
import type {Id} from '../domain/records/common';
import {useNavigation} from '../helpers/navigation';
import {useFormatter} from '../helpers/services';
import {createMessages} from '../i18n/createMessages';
import {selectRetiredComponents} from '../store/rig/boatEditing';
import {useStoreSelector} from '../store/hooks';
import {ListRow} from './ListRow';

const messages = createMessages('retiredComponentsLink', {
  retiredCount:
    '{count, plural, one {# retired component} other {# retired components}}',
  retiredHelp: 'No longer on the boat. Their history is kept.',
});

/** Renders nothing while the boat has no retired component. */
export const RetiredComponentsLink: FC<{boatId: Id}> = ({boatId}) => {
  const {formatText} = useFormatter();
  const {openScreen} = useNavigation();
  const count = useStoreSelector(
    state => selectRetiredComponents(state, boatId).length,
  );
  if (count === 0) {
    return null;
  }
  return (
    <ListRow
      title={formatText(messages.retiredCount, {count})}
      description={formatText(messages.retiredHelp)}
      onPress={() => openScreen('RetiredComponents', {boatId})}
    />
  );
};
