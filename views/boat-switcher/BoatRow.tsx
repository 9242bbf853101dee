import type {FC, ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {ConditionBadge} from '../../components/condition/ConditionBadge';
import {Icon} from '../../components/icons/Icon';
import {WrapRow} from '../../components/layout/Stack';
import {RigSketch} from '../../components/rig-diagram/RigSketch';
import {Touchable} from '../../components/Touchable';
import {Typography} from '../../components/Typography';
import {symbolMessages} from '../../documents/diagram/diagramText';
import type {Boat} from '../../domain/records/boat';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {
  createThemedStyles,
  getDividerStyle,
  SPACING,
  useColors,
} from '../../helpers/theme';
import {useIsInitialRender} from '../../helpers/useIsInitialRender';
import {commonMessages} from '../../i18n/commonMessages';
import type {Message} from '../../i18n/createMessages';
import {joinDetails} from '../../i18n/joinText';
import {rigTypeMessages} from '../../i18n/vocabulary';
import {setBoatArchived} from '../../store/rig/boats';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {selectCurrentBoat, selectRig} from '../../store/rig/rig';
import {selectBoatCondition} from '../../store/rig/rigStatus';
import {settingsChanged} from '../../store/settings';
import {messages} from './messages';

const SKETCH_SIZE = 60;

const useThemedStyles = createThemedStyles(colors => ({
  row: getDividerStyle(colors),
  summary: {alignItems: 'center', flexDirection: 'row', gap: SPACING.md},
  sketch: {width: SKETCH_SIZE},
  text: {flex: 1, gap: 2},
  actions: {paddingLeft: SKETCH_SIZE},
}));

export const BoatRow: FC<{boat: Boat}> = ({boat}) => {
  const {id: boatId, name, archived} = boat;
  const styles = useThemedStyles();
  const colors = useColors();
  const {formatText} = useFormatter();
  const dispatch = useStoreDispatch();
  const isInitialRender = useIsInitialRender();
  const {openScreen, closeScreen} = useNavigation();
  const rig = useStoreSelector(state => selectRig(state, boatId));
  const condition = useStoreSelector(state =>
    selectBoatCondition(state, boatId),
  );
  const isCurrent = useStoreSelector(
    state => selectCurrentBoat(state)?.id === boatId,
  );
  const conditionText = formatText(symbolMessages[condition]);
  const facts = [formatText(rigTypeMessages[boat.rigType]), boat.length?.text];

  const switchBoat = async (): Promise<void> => {
    dispatch(settingsChanged({currentBoatId: boatId}));
    await closeScreen();
  };

  const renderAction = (
    message: Message,
    onPress: () => void,
  ): ReactElement => (
    <Button
      variant="link"
      label={formatText(message)}
      accessibilityLabel={formatText(messages.boatAction, {
        action: formatText(message),
        name,
      })}
      onPress={onPress}
    />
  );

  const summary = (
    <>
      <View style={styles.sketch}>
        {rig && !isInitialRender && (
          <RigSketch rig={rig} height={SKETCH_SIZE} />
        )}
      </View>
      <View style={styles.text}>
        <Typography variant="strong">{name}</Typography>
        <Typography variant="secondary">{joinDetails(facts)}</Typography>
        <ConditionBadge condition={condition} label={conditionText} />
      </View>
      {isCurrent && <Icon name="check" color={colors.action} />}
    </>
  );

  return (
    <View style={styles.row}>
      {archived ? (
        <View style={styles.summary}>{summary}</View>
      ) : (
        <Touchable
          aria-label={formatText(messages.boatRow, {
            name,
            condition: conditionText,
            isCurrent,
          })}
          onPress={switchBoat}
          style={styles.summary}>
          {summary}
        </Touchable>
      )}
      <WrapRow gap="none" style={styles.actions}>
        {!archived &&
          renderAction(commonMessages.edit, () =>
            openScreen('BoatSetup', {boatId}),
          )}
        {renderAction(
          archived ? commonMessages.restore : messages.archive,
          () => dispatch(setBoatArchived(boatId, !archived)),
        )}
        {renderAction(commonMessages.delete, () =>
          openScreen('BoatDeletion', {boatId}),
        )}
      </WrapRow>
    </View>
  );
};
