import type {FC} from 'react';
import {Chip} from '../../components/forms/Chip';
import {useSelectionField} from '../../components/forms/useSelectionField';
import {PageSection} from '../../components/layout/PageSection';
import {WrapRow} from '../../components/layout/Stack';
import {Typography} from '../../components/Typography';
import {isStay} from '../../domain/componentKinds';
import type {Id} from '../../domain/records/common';
import {useFormatter} from '../../helpers/services';
import {formatComponentName} from '../../i18n/componentNames';
import {useStoreSelector} from '../../store/hooks';
import {selectRig} from '../../store/rig/rig';
import {messages} from './messages';

/** Chooses which of the boat's stays with no diameter take the form's. */
export const StaySizeField: FC<{boatId: Id}> = ({boatId}) => {
  const formatter = useFormatter();
  const rig = useStoreSelector(state => selectRig(state, boatId));
  const {isSelected, setSelected} = useSelectionField('stayIds');
  const stays = rig?.components.filter(
    component => isStay(component) && !component.diameter,
  );
  if (!rig || !stays?.length) {
    return null;
  }

  return (
    <PageSection title={formatter.formatText(messages.stays)} gap="md">
      <Typography variant="secondary">
        {formatter.formatText(messages.staysHelp)}
      </Typography>
      <WrapRow>
        {stays.map(stay => (
          <Chip
            key={stay.id}
            role="checkbox"
            label={formatComponentName(formatter, stay, rig, 'short')}
            checked={isSelected([stay])}
            onPress={() => setSelected([stay], !isSelected([stay]))}
          />
        ))}
      </WrapRow>
    </PageSection>
  );
};
