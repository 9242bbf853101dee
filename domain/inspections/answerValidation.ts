import {isDefect, isRating} from '../condition';
import type {RatingScheme} from '../records/checklist';
import {TEXT_LIMITS} from '../records/common';
import {
  findComponentRating,
  findWithdrawnDefect,
  type AnswerContext,
  type AnswerInput,
  type ComponentRatingInput,
} from './answers';
import {isImprovement, RATINGS_BY_SCHEME} from './ratings';

export type AnswerError =
  'invalidRating' | 'componentNotActive' | 'reasonRequired' | 'textTooLong';

const hasValidRatings = (
  {rating, componentRatings = [], boatDefect}: AnswerInput,
  scheme: RatingScheme,
): boolean => {
  const allowedRatings = Object.values(RATINGS_BY_SCHEME[scheme]);
  const componentIds = new Set(componentRatings.map(item => item.componentId));
  return (
    (!isRating(rating) || allowedRatings.includes(rating)) &&
    componentIds.size === componentRatings.length &&
    componentRatings.every(named => allowedRatings.includes(named.rating)) &&
    (!boatDefect || allowedRatings.filter(isDefect).includes(boatDefect.rating))
  );
};

/** The new ratings of `input` that improve on an open finding with no reason. */
export const listUnexplainedImprovements = (
  input: AnswerInput,
  {
    currentRatings,
    previous,
  }: Pick<AnswerContext, 'currentRatings' | 'previous'>,
): ComponentRatingInput[] =>
  (input.componentRatings ?? []).filter(
    ({componentId, rating, reason}) =>
      !reason &&
      findComponentRating(previous, componentId)?.rating !== rating &&
      isImprovement(currentRatings[componentId]?.rating, rating),
  );

export const findAnswerError = (
  input: AnswerInput,
  context: AnswerContext,
  scheme: RatingScheme,
): AnswerError | undefined => {
  const {rigSnapshot, previous} = context;
  if (!hasValidRatings(input, scheme)) {
    return 'invalidRating';
  }
  if ((input.boatDefect?.description.length ?? 0) > TEXT_LIMITS.note) {
    return 'textTooLong';
  }
  // A component that the page already names can have been replaced since.
  const namesInactiveComponent = input.componentRatings?.some(
    ({componentId}) =>
      !findComponentRating(previous, componentId) &&
      !rigSnapshot.components.some(({id}) => id === componentId),
  );
  if (namesInactiveComponent) {
    return 'componentNotActive';
  }
  const isReasonMissing =
    listUnexplainedImprovements(input, context).length > 0 ||
    (!input.withdrawalReason && findWithdrawnDefect(previous, input));
  return isReasonMissing ? 'reasonRequired' : undefined;
};
