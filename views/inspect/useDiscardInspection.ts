import {useStore} from 'react-redux';
import type {ChoiceRequest} from '../../device/ports/screens';
import type {Id} from '../../domain/records/common';
import {useFormatter} from '../../helpers/services';
import {useAskChoice} from '../../helpers/useAskChoice';
import {commonMessages} from '../../i18n/commonMessages';
import type {Formatter} from '../../i18n/formatter';
import {selectInspectionTemplate} from '../../store/inspections/checklistSnapshots';
import {useStoreDispatch} from '../../store/hooks';
import {
  CONTENT_TYPES,
  selectContentCounts,
  type ContentCounts,
} from '../../store/inspections/contentCounts';
import {discardInspection} from '../../store/inspections/discardInspection';
import type {RootState} from '../../store/types';
import {contentMessages, messages} from './messages';

type DiscardRequest = Omit<ChoiceRequest<'keep' | 'discard'>, 'title'>;

const formatContents = (
  {formatText}: Formatter,
  counts: ContentCounts,
): string => {
  const contents = CONTENT_TYPES.filter(type => counts[type] > 0)
    .map(type => formatText(contentMessages[type], {count: counts[type]}))
    .join(', ');
  return contents === ''
    ? formatText(messages.discardNothing)
    : formatText(messages.discardContents, {contents});
};

const createDiscardRequest = (
  formatter: Formatter,
  counts: ContentCounts,
): DiscardRequest => {
  const {formatText} = formatter;
  const contents = formatContents(formatter, counts);
  const discardOption = {value: 'discard', variant: 'destructive'} as const;
  if (counts.defects + counts.readings === 0) {
    return {
      message: contents,
      options: [{...discardOption, label: formatText(commonMessages.discard)}],
    };
  }
  return {
    message: `${contents} ${formatText(messages.discardKeepable, counts)}`,
    options: [
      {
        value: 'keep',
        variant: 'primary',
        label: formatText(messages.discardAndKeep, counts),
      },
      {...discardOption, label: formatText(messages.discardEverything)},
    ],
  };
};

/** Asks first. Resolves to true once the inspection has been discarded. */
export const useDiscardInspection = (): ((
  inspectionId: Id,
) => Promise<boolean>) => {
  const store = useStore<RootState>();
  const dispatch = useStoreDispatch();
  const formatter = useFormatter();
  const askChoice = useAskChoice();

  return async inspectionId => {
    const state = store.getState();
    const name = selectInspectionTemplate(state, inspectionId)?.name ?? '';
    const choice = await askChoice({
      title: formatter.formatText(messages.discardTitle, {name}),
      ...createDiscardRequest(
        formatter,
        selectContentCounts(state, inspectionId),
      ),
    });
    if (!choice) {
      return false;
    }
    const result = await dispatch(
      discardInspection(inspectionId, {keepRecords: choice === 'keep'}),
    );
    return result.ok;
  };
};
