import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Stack} from '../../components/layout/Stack';
import {LatestFindingPhoto} from '../../components/photos/LatestFindingPhoto';
import {Typography} from '../../components/Typography';
import type {OpenFinding} from '../../domain/inspections/findings';
import type {Rig} from '../../domain/records/inspection';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {formatComponentName} from '../../i18n/componentNames';
import {formatRating} from '../../i18n/inspectionText';
import {locationMessages} from '../../i18n/vocabulary';
import {ConditionPanel} from './ConditionPanel';
import {messages} from './messages';

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start', flexDirection: 'row'},
  text: {alignItems: 'flex-start', flex: 1},
});

interface CarriedFindingProps {
  finding: OpenFinding;
  rig: Rig;
}

/** An open finding from an earlier inspection, which no Good on this page closes. */
export const CarriedFinding: FC<CarriedFindingProps> = ({finding, rig}) => {
  const formatter = useFormatter();
  const {openScreen} = useNavigation();
  const {formatText, formatDate} = formatter;
  const isOnComponent = finding.type === 'component';
  const name = isOnComponent
    ? formatComponentName(formatter, finding.component, rig, 'short')
    : finding.description;
  const title = formatText(messages.stillOpen, {
    name,
    rating: formatRating(formatter, finding.rating),
    date: formatDate(finding.ratedAt),
  });
  const source =
    isOnComponent && finding.location
      ? `${formatText(locationMessages[finding.location])} · ${finding.sourceName}`
      : finding.sourceName;

  const openRerating = (): Promise<void> =>
    isOnComponent
      ? openScreen('QuickRate', {componentId: finding.id})
      : openScreen('BoatFinding', {findingId: finding.id});

  return (
    <ConditionPanel rating={finding.rating} label={title}>
      <Stack style={styles.row}>
        <Stack gap="xs" style={styles.text}>
          <Typography variant="strong">{title}</Typography>
          <Typography variant="secondary">{source}</Typography>
          {finding.note !== '' && (
            <Typography numberOfLines={4}>{finding.note}</Typography>
          )}
          <Button
            variant="secondary"
            label={formatText(messages.rerate)}
            accessibilityLabel={formatText(messages.rerateNamed, {name})}
            onPress={openRerating}
          />
        </Stack>
        <LatestFindingPhoto finding={finding} />
      </Stack>
    </ConditionPanel>
  );
};
