import type {FC} from 'react';
import {ActionBar} from '../../components/layout/ActionBar';
import {Stack} from '../../components/layout/Stack';
import {ProgressIndicator} from '../../components/ProgressIndicator';
import {Typography} from '../../components/Typography';
import type {Id} from '../../domain/records/common';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {CORNER_RADIUS, createThemedStyles, SPACING} from '../../helpers/theme';
import {commonMessages} from '../../i18n/commonMessages';
import {inspectionMessages} from '../../i18n/inspectionText';
import {selectInspectionTemplate} from '../../store/inspections/checklistSnapshots';
import {selectOpenItemCounts} from '../../store/inspections/draftAnswers';
import {useStoreSelector} from '../../store/hooks';
import {selectOpenInspection} from '../../store/inspections/openInspections';
import {messages} from './messages';
import {useDiscardInspection} from './useDiscardInspection';

const useThemedStyles = createThemedStyles(colors => ({
  panel: {
    backgroundColor: colors.actionTint,
    borderRadius: CORNER_RADIUS,
    padding: SPACING.md,
  },
}));

export const OpenInspectionPanel: FC<{inspectionId: Id}> = ({inspectionId}) => {
  const styles = useThemedStyles();
  const {formatText, formatDate} = useFormatter();
  const {openScreen} = useNavigation();
  const requestDiscard = useDiscardInspection();
  const startedAt = useStoreSelector(
    state => selectOpenInspection(state, inspectionId)?.startedAt,
  );
  const name = useStoreSelector(
    state => selectInspectionTemplate(state, inspectionId)?.name,
  );
  const {total, unanswered} = useStoreSelector(state =>
    selectOpenItemCounts(state, inspectionId),
  );
  if (!startedAt) {
    return null;
  }
  const answered = total - unanswered;
  return (
    <Stack style={styles.panel}>
      <Stack gap="none">
        <Typography variant="label">
          {formatText(messages.inProgress)}
        </Typography>
        <Typography variant="heading">{name}</Typography>
        <Typography variant="secondary">
          {formatText(messages.started, {
            date: formatDate(startedAt),
            answered,
            total,
          })}
        </Typography>
      </Stack>
      <ProgressIndicator
        label={formatText(inspectionMessages.progress)}
        fraction={answered / total}
      />
      <ActionBar
        actions={[
          {
            label: formatText(commonMessages.discard),
            variant: 'destructive',
            onPress: () => requestDiscard(inspectionId),
          },
          {
            label: formatText(messages.resume),
            onPress: () => openScreen('Runner', {inspectionId}),
          },
        ]}
      />
    </Stack>
  );
};
