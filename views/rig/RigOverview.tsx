import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Stack, WrapRow} from '../../components/layout/Stack';
import {Typography} from '../../components/Typography';
import type {Rig} from '../../domain/records/inspection';
import {useFormatter} from '../../helpers/services';
import {formatRigAge} from '../../i18n/statusText';
import {rigTypeMessages} from '../../i18n/vocabulary';
import {useStoreSelector} from '../../store/hooks';
import {selectAgeSummary} from '../../store/rig/rigStatus';
import {AgeAlerts} from './AgeAlerts';
import {BoatConditionBadge} from './BoatConditionBadge';
import {FindingAlerts} from './FindingAlerts';
import {messages} from './messages';

const styles = StyleSheet.create({
  headline: {justifyContent: 'space-between'},
  facts: {flexShrink: 1},
});

interface RigOverviewProps {
  rig: Rig;
  onShowFindings: () => void;
  /** Content under the alerts. */
  children?: ReactNode;
}

export const RigOverview: FC<RigOverviewProps> = ({
  rig,
  onShowFindings,
  children,
}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const boatId = rig.boat.id;
  const ages = useStoreSelector(state => selectAgeSummary(state, boatId));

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
        <BoatConditionBadge boatId={boatId} />
      </WrapRow>
      <Stack gap="xs">
        <FindingAlerts boatId={boatId} onShowFindings={onShowFindings} />
        <AgeAlerts boatId={boatId} />
        {children}
      </Stack>
    </Stack>
  );
};
