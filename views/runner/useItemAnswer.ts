import {useState} from 'react';
import {isDefect} from '../../domain/condition';
import {
  isDefectAnswer,
  rateItem,
  type DefectAnswer,
} from '../../domain/inspections/answerEdits';
import {
  findUnassignedDefect,
  findWithdrawnDefect,
  type AnswerInput,
} from '../../domain/inspections/answers';
import {isGood} from '../../domain/inspections/ratings';
import type {Component} from '../../domain/records/component';
import type {AnswerRatings, ItemRating} from '../../domain/records/inspection';
import {useFormatter} from '../../helpers/services';
import {formatRating, inspectionMessages} from '../../i18n/inspectionText';
import {selectDraftAnswer} from '../../store/inspections/draftAnswers';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {answerItem} from '../../store/inspections/editInspection';
import type {ItemProps} from './inspectionRun';
import {messages} from './messages';
import {useAskReason} from './useAskReason';
import {useExplainImprovements} from './useExplainImprovements';
import {usePageNavigation} from './usePageNavigation';

interface ItemAnswer {
  answer: AnswerRatings | undefined;
  selectRating: (rating: ItemRating) => void;
  editDefects: (input: DefectAnswer) => void;
}

/** The answer that the item had when its page was opened. */
const useAnswerOnOpen = (
  itemId: string,
  answer: AnswerRatings | undefined,
): AnswerRatings | undefined => {
  const [opened, setOpened] = useState({itemId, answer});
  if (opened.itemId !== itemId) {
    setOpened({itemId, answer});
  }
  return opened.answer;
};

/** Saves every tap at once, first asking for any reason that the store requires. */
export const useItemAnswer = (
  {run, item}: ItemProps,
  applicableComponents: readonly Component[],
  knownDefect: string,
): ItemAnswer => {
  const itemKey = {inspectionId: run.inspection.id, itemId: item.id};
  const dispatch = useStoreDispatch();
  const formatter = useFormatter();
  const askReason = useAskReason();
  const explainImprovements = useExplainImprovements(run);
  const {leavePage} = usePageNavigation(run);
  const answer = useStoreSelector(
    state => selectDraftAnswer(state, run.inspection.id, item.id)?.answer,
  );
  const answerOnOpen = useAnswerOnOpen(item.id, answer);
  const {formatText} = formatter;

  const saveAnswer = async (
    input: AnswerInput,
    shouldAdvance = false,
  ): Promise<void> => {
    const explained = isDefectAnswer(input)
      ? await explainImprovements(input, answer)
      : input;
    if (explained) {
      dispatch(answerItem({...explained, ...itemKey, shouldAdvance}));
    }
  };

  const confirmAndSave = async (
    input: AnswerInput,
    shouldAdvance = false,
  ): Promise<void> => {
    const withdrawn = findWithdrawnDefect(answer, input);
    if (!answer || !withdrawn) {
      return saveAnswer(input, shouldAdvance);
    }
    // Good on a page with a defect often means only that the others are good.
    const canKeepDefect =
      isGood(input.rating) &&
      !findUnassignedDefect(answer) &&
      applicableComponents.length > answer.componentRatings.length;
    const choice = await askReason({
      title: formatText(inspectionMessages.reason, {
        rating: formatRating(formatter, withdrawn, run.template),
      }),
      message: formatText(messages.withdrawMessage),
      keepLabel: canKeepDefect ? formatText(messages.keepDefect) : undefined,
    });
    if (choice === 'keep') {
      await saveAnswer({...answer, coversRemaining: true}, shouldAdvance);
    } else if (choice) {
      await saveAnswer({...input, withdrawalReason: choice}, shouldAdvance);
    }
  };

  return {
    answer,
    selectRating: rating => {
      const input = rateItem(answer, rating, {
        hasComponents: applicableComponents.length > 0,
        knownDefect,
      });
      if (isDefect(rating) || (isGood(rating) && item.measurement)) {
        confirmAndSave(input);
      } else {
        leavePage(() => confirmAndSave(input, true));
      }
    },
    // Moving a tick made since the page opened corrects a slip: the item stays a defect.
    editDefects: input =>
      findWithdrawnDefect(answerOnOpen, input)
        ? confirmAndSave(input)
        : saveAnswer({...input, withdrawalReason: 'mistake'}),
  };
};
