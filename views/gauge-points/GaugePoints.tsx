import type {FC} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {PageList} from '../../components/layout/PageList';
import {Screen} from '../../components/layout/Screen';
import {ListRow} from '../../components/ListRow';
import {tensionMessages} from '../../components/tension/messages';
import {Typography} from '../../components/Typography';
import type {ScreenParams} from '../../device/ports/screens';
import {isStay} from '../../domain/componentKinds';
import {isSameWireSize} from '../../domain/tension/calibration';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {titleMessages} from '../../i18n/commonMessages';
import {selectCalibrations} from '../../store/tension/gaugeCalibrations';
import {useStoreSelector} from '../../store/hooks';
import {selectRig} from '../../store/rig/rig';
import {messages} from './messages';

export const GaugePoints: FC<ScreenParams['GaugePoints']> = ({boatId}) => {
  const {formatText, formatNumber} = useFormatter();
  const {openScreen} = useNavigation();
  const calibrations = useStoreSelector(selectCalibrations);
  const rig = useStoreSelector(state => selectRig(state, boatId));
  const stays = rig?.components.filter(isStay) ?? [];

  return (
    <Screen
      title={formatText(tensionMessages.gaugePoints)}
      footer={
        <Button
          icon="plus"
          label={formatText(titleMessages.addGaugePoints)}
          onPress={() => openScreen('GaugePointsForm', {boatId})}
        />
      }>
      <PageList
        data={calibrations}
        renderItem={({item: {id, gaugeName, wireDiameter, points}}) => {
          const readings = points.map(({reading}) => reading);
          const stayCount = stays.filter(({diameter}) =>
            isSameWireSize(diameter, wireDiameter),
          ).length;
          return (
            <ListRow
              title={formatText(messages.title, {
                gaugeName: gaugeName || formatText(messages.unnamedGauge),
                size: wireDiameter.text,
              })}
              description={formatText(messages.range, {
                count: points.length,
                first: formatNumber(Math.min(...readings)),
                last: formatNumber(Math.max(...readings)),
              })}
              onPress={() =>
                openScreen('GaugePointsForm', {boatId, calibrationId: id})
              }>
              <Typography variant="secondary">
                {formatText(messages.stayCount, {count: stayCount})}
              </Typography>
            </ListRow>
          );
        }}
        ListEmptyComponent={
          <EmptyState
            icon="dashboard"
            title={formatText(messages.emptyTitle)}
            text={formatText(messages.emptyText)}
          />
        }
      />
    </Screen>
  );
};
