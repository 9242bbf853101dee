import type {FC} from 'react';
import {array, object} from 'yup';
import {FormScreen} from '../../components/forms/FormScreen';
import {Screen} from '../../components/layout/Screen';
import type {ScreenParams} from '../../device/ports/screens';
import {getRatingCondition} from '../../domain/condition';
import {listDueComponents} from '../../domain/quotes/replacements';
import type {Id} from '../../domain/records/common';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter} from '../../helpers/services';
import {useQuoteAction} from '../../helpers/useQuoteAction';
import {quoteMessages} from '../../i18n/quoteText';
import {selectOpenFindings} from '../../store/inspections/findings';
import {useStoreSelector} from '../../store/hooks';
import {createQuote} from '../../store/quotes/quoteEditing';
import {selectRig} from '../../store/rig/rig';
import {selectComponentStatuses} from '../../store/rig/rigStatus';
import {CandidateList} from './CandidateList';
import {messages} from './messages';
import {createRepairLine, createReplacementLines} from './replacementLines';

interface SelectionValues {
  componentIds: Id[];
  findingIds: Id[];
}

export const QuoteReplacements: FC<ScreenParams['QuoteReplacements']> = ({
  boatId,
}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const {replaceScreen} = useNavigation();
  const runQuoteAction = useQuoteAction();
  const rig = useStoreSelector(state => selectRig(state, boatId));
  const statuses = useStoreSelector(state =>
    selectComponentStatuses(state, boatId),
  );
  const findings = useStoreSelector(state => selectOpenFindings(state, boatId));
  const title = formatText(quoteMessages.quoteReplacements);
  if (!rig) {
    return <Screen title={title} />;
  }

  const dueComponents = listDueComponents(statuses);
  const boatFindings = findings.filter(finding => finding.type === 'boat');
  const initialValues: SelectionValues = {
    componentIds: dueComponents.map(({id}) => id),
    findingIds: boatFindings
      .filter(({rating}) => getRatingCondition(rating) === 'poor')
      .map(({id}) => id),
  };
  const schema = object({
    componentIds: array().when('findingIds', {
      is: (findingIds: Id[]) => findingIds.length === 0,
      then: idsSchema => idsSchema.min(1, formatText(messages.nothingSelected)),
    }),
  });

  const openNewQuote = async ({
    componentIds,
    findingIds,
  }: SelectionValues): Promise<void> => {
    const selected = rig.components.filter(({id}) => componentIds.includes(id));
    const lines = [
      ...createReplacementLines(formatter, selected, rig),
      ...boatFindings
        .filter(({id}) => findingIds.includes(id))
        .map(finding => createRepairLine(formatter, finding)),
    ];
    const quoteId = runQuoteAction(
      createQuote({boatId, title: formatText(messages.quoteTitle), lines}),
    );
    if (quoteId) {
      await replaceScreen('QuoteEditor', {quoteId});
    }
  };

  return (
    <FormScreen
      isScrollable={false}
      title={title}
      subtitle={rig.boat.name}
      initialValues={initialValues}
      schema={schema}
      submitLabel={formatText(messages.createQuote)}
      onSubmit={openNewQuote}>
      <CandidateList
        rig={rig}
        dueComponents={dueComponents}
        boatFindings={boatFindings}
      />
    </FormScreen>
  );
};
