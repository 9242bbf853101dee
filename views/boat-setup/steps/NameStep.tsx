import type {FC} from 'react';
import {LengthField} from '../../../components/forms/LengthField';
import {TextField} from '../../../components/forms/TextField';
import {PageScroll} from '../../../components/layout/PageScroll';
import {ListRow} from '../../../components/ListRow';
import {Typography} from '../../../components/Typography';
import {RetiredComponentsLink} from '../../../components/RetiredComponentsLink';
import {useNavigation} from '../../../helpers/navigation';
import {useFormatter} from '../../../helpers/services';
import {titleMessages} from '../../../i18n/commonMessages';
import {messages, stepMessages} from '../messages';
import type {StepProps} from '../useDraft';

export const NameStep: FC<StepProps> = ({draft: {savedRig}}) => {
  const {formatText} = useFormatter();
  const {openScreen} = useNavigation();
  return (
    <PageScroll>
      <Typography variant="title">{formatText(stepMessages.name)}</Typography>
      <TextField
        required
        name="name"
        label={formatText(messages.boatName)}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!savedRig}
      />
      <LengthField name="boatLength" label={formatText(messages.length)} />
      {savedRig && (
        <ListRow
          title={formatText(titleMessages.boatDetails)}
          description={formatText(messages.boatDetailsHelp)}
          onPress={() => openScreen('BoatDetails', {boatId: savedRig.boat.id})}
        />
      )}
      {savedRig && <RetiredComponentsLink boatId={savedRig.boat.id} />}
    </PageScroll>
  );
};
