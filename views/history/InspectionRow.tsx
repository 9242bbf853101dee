import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {Badge} from '../../components/Badge';
import {ConditionBadge} from '../../components/condition/ConditionBadge';
import {WrapRow} from '../../components/layout/Stack';
import {ListRow} from '../../components/ListRow';
import {Typography} from '../../components/Typography';
import type {Inspection} from '../../domain/records/inspection';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {SPACING} from '../../helpers/theme';
import {selectInspectionTemplate} from '../../store/inspections/checklistSnapshots';
import {selectCorrections} from '../../store/inspections/corrections';
import {useStoreSelector} from '../../store/hooks';
import {describeInspection} from './describeInspection';
import {messages} from './messages';

const styles = StyleSheet.create({month: {paddingTop: SPACING.xl}});

interface InspectionRowProps {
  inspection: Inspection;
  /** The row above. A change of month starts a new heading. */
  previous?: Inspection;
}

export const InspectionRow = memo<InspectionRowProps>(
  ({inspection, previous}) => {
    const inspectionId = inspection.id;
    const formatter = useFormatter();
    const {openScreen} = useNavigation();
    const template = useStoreSelector(state =>
      selectInspectionTemplate(state, inspectionId),
    );
    const rigSnapshots = useStoreSelector(state => state.rigSnapshots);
    const isCorrected = useStoreSelector(
      state => selectCorrections(state, inspectionId).length > 0,
    );
    if (!template) {
      return null;
    }

    const formatMonth = ({completedAt}: Inspection): string =>
      formatter.formatInstallDate({date: completedAt, precision: 'month'});
    const month = formatMonth(inspection);
    const {description, badges} = describeInspection(
      formatter,
      inspection,
      template,
      rigSnapshots,
    );
    return (
      <>
        {month !== (previous && formatMonth(previous)) && (
          <Typography variant="heading" style={styles.month}>
            {month}
          </Typography>
        )}
        <ListRow
          title={template.name}
          description={description}
          onPress={() => openScreen('Report', {inspectionId})}>
          {(badges.length > 0 || isCorrected) && (
            <WrapRow gap="xs">
              {badges.map(({text, condition}) => (
                <ConditionBadge
                  key={condition}
                  condition={condition}
                  label={text}
                />
              ))}
              {isCorrected && (
                <Badge
                  icon="edit"
                  label={formatter.formatText(messages.corrected)}
                />
              )}
            </WrapRow>
          )}
        </ListRow>
      </>
    );
  },
);
