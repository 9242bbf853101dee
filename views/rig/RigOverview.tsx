import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {ConditionBadge} from '../../components/condition/ConditionBadge';
import {Stack, WrapRow} from '../../components/layout/Stack';
import {tensionMessages} from '../../components/tension/messages';
import {Toolbar} from '../../components/Toolbar';
import {Typography} from '../../components/Typography';
import type {Rig} from '../../domain/records/inspection';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {titleMessages} from '../../i18n/commonMessages';
import {formatRigAge} from '../../i18n/statusText';
import {conditionMessages, rigTypeMessages} from '../../i18n/vocabulary';
import {useStoreSelector} from '../../store/hooks';
import {selectAgeSummary, selectBoatCondition} from '../../store/rigStatus';
import {AgeAlerts} from './AgeAlerts';
import {FindingAlerts} from './FindingAlerts';
import {messages} from './messages';

const styles = StyleSheet.create({
  headline: {justifyContent: 'space-between'},
  facts: {flexShrink: 1},
});

interface RigOverviewProps {
  rig: Rig;
  onShowFindings: () => void;
}

export const RigOverview: FC<RigOverviewProps> = ({rig, onShowFindings}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const {openScreen} = useNavigation();
  const boatId = rig.boat.id;
  const ages = useStoreSelector(state => selectAgeSummary(state, boatId));
  const condition = useStoreSelector(state =>
    selectBoatCondition(state, boatId),
  );

  return (
    <Stack gap="sm">
      <WrapRow style={styles.headline}>
        <View style={styles.facts}>
          <Typography variant="heading">
            {formatText(messages.rigAge, {age: formatRigAge(formatter, ages)})}
          </Typography>
          <Typography variant="secondary">
            {formatText(messages.description, {
              rigType: formatText(rigTypeMessages[rig.boat.rigType]),
              count: rig.components.length,
            })}
          </Typography>
        </View>
        <ConditionBadge
          condition={condition}
          label={formatText(messages.worstCondition, {
            condition: formatText(conditionMessages[condition]),
          })}
        />
      </WrapRow>
      <Stack gap="xs">
        <FindingAlerts boatId={boatId} onShowFindings={onShowFindings} />
        <AgeAlerts boatId={boatId} />
        <Toolbar
          actions={[
            {
              icon: 'dashboard',
              label: formatText(tensionMessages.tensionSheet),
              onPress: () => openScreen('TensionSheet', {boatId}),
            },
            {
              icon: 'calendar',
              label: formatText(titleMessages.due),
              onPress: () => openScreen('Due', {boatId}),
            },
            {
              icon: 'sync',
              label: formatText(titleMessages.rerig),
              onPress: () => openScreen('Replace', {boatId}),
            },
            {
              icon: 'file-text',
              label: formatText(titleMessages.rigSummary),
              onPress: () => openScreen('RigSummary', {boatId}),
            },
          ]}
        />
      </Stack>
    </Stack>
  );
};
