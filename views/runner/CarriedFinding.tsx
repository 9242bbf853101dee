import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {WrapRow} from '../../components/layout/Stack';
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

const styles = StyleSheet.create({text: {flex: 1, minWidth: 160}});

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
      <WrapRow>
        <View style={styles.text}>
          <Typography variant="strong">{title}</Typography>
          <Typography variant="secondary">{source}</Typography>
        </View>
        <Button
          variant="secondary"
          label={formatText(messages.rerate)}
          accessibilityLabel={formatText(messages.rerateNamed, {name})}
          onPress={openRerating}
        />
      </WrapRow>
      {finding.note !== '' && (
        <Typography numberOfLines={4}>{finding.note}</Typography>
      )}
    </ConditionPanel>
  );
};
