import {useState, type FC} from 'react';
import {CheckboxControl} from '../../components/forms/CheckboxControl';
import {object} from 'yup';
import {FormScreen} from '../../components/forms/FormScreen';
import {
  createRequiredChoiceSchema,
  createTextSchema,
} from '../../components/forms/schemas';
import {TextField} from '../../components/forms/TextField';
import {PageScroll} from '../../components/layout/PageScroll';
import {PageSection} from '../../components/layout/PageSection';
import {Screen} from '../../components/layout/Screen';
import {ReasonField} from '../../components/ratings/ReasonField';
import {Typography} from '../../components/Typography';
import type {ScreenParams} from '../../device/ports/screens';
import {getRatingCondition} from '../../domain/condition';
import type {RerateReason} from '../../domain/records/inspection';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {inspectionMessages} from '../../i18n/inspectionText';
import {reasonMessages} from '../../i18n/vocabulary';
import {selectBoatFinding} from '../../store/inspections/boatFindings';
import {resolveBoatFinding} from '../../store/inspections/resolveBoatFinding';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {FindingFacts} from './FindingFacts';
import {messages} from './messages';

interface ResolutionValues {
  reason: RerateReason | undefined;
  note: string;
}

const initialValues: ResolutionValues = {reason: undefined, note: ''};

export const BoatFinding: FC<ScreenParams['BoatFinding']> = ({findingId}) => {
  const dispatch = useStoreDispatch();
  const formatter = useFormatter();
  const {closeScreen} = useNavigation();
  const finding = useStoreSelector(state =>
    selectBoatFinding(state, findingId),
  );
  const [isStillFair, setIsStillFair] = useState(false);
  const {formatText, formatDate} = formatter;
  const title = formatText(messages.title);
  if (!finding) {
    return <Screen title={title} />;
  }

  if (finding.resolution) {
    const {resolvedAt, reason, note} = finding.resolution;
    return (
      <Screen title={title}>
        <PageScroll>
          <FindingFacts finding={finding} />
          <PageSection
            title={formatText(messages.closed, {
              date: formatDate(resolvedAt),
              reason: formatText(reasonMessages[reason]),
            })}>
            <Typography>{note}</Typography>
          </PageSection>
        </PageScroll>
      </Screen>
    );
  }

  const closeFinding = async ({
    reason,
    note,
  }: ResolutionValues): Promise<void> => {
    if (reason) {
      dispatch(
        resolveBoatFinding({findingId, reason, note: note.trim(), isStillFair}),
      );
      await closeScreen();
    }
  };

  return (
    <FormScreen
      title={title}
      initialValues={initialValues}
      schema={object({
        reason: createRequiredChoiceSchema(formatter),
        note: createTextSchema(formatter, 'note'),
      })}
      submitLabel={formatText(
        isStillFair ? messages.saveAsFair : messages.close,
      )}
      onSubmit={closeFinding}>
      <FindingFacts finding={finding} />
      <PageSection title={formatText(messages.closeTitle)} gap="lg">
        <ReasonField defect={finding.rating} />
        {getRatingCondition(finding.rating) === 'poor' && (
          <CheckboxControl
            label={formatText(messages.stillFair)}
            checked={isStillFair}
            onChange={setIsStillFair}
          />
        )}
        <TextField
          multiline
          name="note"
          label={formatText(inspectionMessages.note)}
        />
      </PageSection>
    </FormScreen>
  );
};
