import type {FC} from 'react';
import {Button} from '../../components/Button';
import {PageScroll} from '../../components/layout/PageScroll';
import {Screen} from '../../components/layout/Screen';
import {Stack} from '../../components/layout/Stack';
import type {ScreenParams} from '../../device/ports/screens';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {titleMessages} from '../../i18n/commonMessages';
import {quoteMessages} from '../../i18n/quoteText';
import {useStoreSelector} from '../../store/hooks';
import {selectRig} from '../../store/rig/rig';
import {DueNow} from './DueNow';
import {NextInspections} from './NextInspections';
import {YearsAhead} from './YearsAhead';

export const Due: FC<ScreenParams['Due']> = ({boatId}) => {
  const {formatText} = useFormatter();
  const {openScreen} = useNavigation();
  const rig = useStoreSelector(state => selectRig(state, boatId));
  const title = formatText(titleMessages.due);
  if (!rig) {
    return <Screen title={title} />;
  }
  return (
    <Screen
      title={title}
      subtitle={rig.boat.name}
      footer={
        <Button
          label={formatText(quoteMessages.quoteReplacements)}
          onPress={() => openScreen('QuoteReplacements', {boatId})}
        />
      }>
      <PageScroll>
        <Stack gap="xl">
          <DueNow boatId={boatId} />
          <YearsAhead rig={rig} />
          <NextInspections boatId={boatId} />
        </Stack>
      </PageScroll>
    </Screen>
  );
};
