import {useState, type FC} from 'react';
import {shallowEqual} from 'react-redux';
import {FormScreen} from '../../components/forms/FormScreen';
import type {ScreenParams} from '../../device/ports/screens';
import {useNavigation} from '../../helpers/navigation';
import {useFormatter, useShowToast} from '../../helpers/services';
import {useQuoteAction} from '../../helpers/useQuoteAction';
import {quoteMessages} from '../../i18n/quoteText';
import {useStoreSelector} from '../../store/hooks';
import {
  addPart,
  editPart,
  selectPartDefaults,
} from '../../store/quotes/partEditing';
import {selectPart} from '../../store/quotes/parts';
import {messages} from './messages';
import {PartActions} from './PartActions';
import {PartFields} from './PartFields';
import {
  createPartSchema,
  toPartDraft,
  toPartValues,
  type PartValues,
} from './partValues';

export const PartForm: FC<ScreenParams['PartForm']> = ({
  partId,
  sourcePartId,
  sourceLine,
}) => {
  const formatter = useFormatter();
  const {formatText} = formatter;
  const {closeScreen} = useNavigation();
  const runQuoteAction = useQuoteAction();
  const showToast = useShowToast();
  // The form stays as it was while the screen closes after Delete.
  const [part] = useState(
    useStoreSelector(state => selectPart(state, partId ?? sourcePartId)),
  );
  const defaults = useStoreSelector(
    state => selectPartDefaults(state, sourceLine),
    shallowEqual,
  );

  const savePart = async (values: PartValues): Promise<void> => {
    const draft = toPartDraft(formatter, values);
    if (
      !runQuoteAction(
        partId ? editPart(partId, draft) : addPart(draft, sourceLine),
      )
    ) {
      return;
    }
    await closeScreen();
    if (!partId) {
      showToast({text: formatText(messages.added)});
    }
  };

  return (
    <FormScreen
      title={formatText(partId ? messages.editTitle : quoteMessages.addPart)}
      initialValues={toPartValues(formatter, part ?? defaults)}
      schema={createPartSchema(formatter)}
      onSubmit={savePart}>
      <PartFields />
      {partId && part ? <PartActions part={part} /> : null}
    </FormScreen>
  );
};
