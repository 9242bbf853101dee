import {isDefect, isRating} from '../condition';
import type {RatingScheme} from '../records/checklist';
import {TEXT_LIMITS} from '../records/common';
import {
  findComponentRating,
  findWithdrawnDefect,
  type AnswerContext,
  type AnswerInput,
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

export const findAnswerError = (
  input: AnswerInput,
  {rigSnapshot, currentRatings, previous}: AnswerContext,
  scheme: RatingScheme,
): AnswerError | undefined => {
  if (!hasValidRatings(input, scheme)) {
    return 'invalidRating';
  }
  if ((input.boatDefect?.description.length ?? 0) > TEXT_LIMITS.title) {
    return 'textTooLong';
  }
  // An unchanged rating stays valid after its component is replaced or re-rated.
  const changedRatings = (input.componentRatings ?? []).filter(
    ({componentId, rating}) =>
      findComponentRating(previous, componentId)?.rating !== rating,
  );
  const namesInactiveComponent = changedRatings.some(
    ({componentId}) =>
      !rigSnapshot.components.some(({id}) => id === componentId),
  );
  if (namesInactiveComponent) {
    return 'componentNotActive';
  }
  const improvesWithoutReason = changedRatings.some(
    ({componentId, rating, reason}) =>
      !reason && isImprovement(currentRatings[componentId]?.rating, rating),
  );
  const withdrawsWithoutReason =
    !input.withdrawalReason &&
    findWithdrawnDefect(previous, input) !== undefined;
  return improvesWithoutReason || withdrawsWithoutReason
    ? 'reasonRequired'
    : undefined;
};
