import {isDefect, isRating} from '../condition';
import type {Id} from '../records/common';
import type {BoatDefect, ItemRating, Rating} from '../records/inspection';
import {
  findComponentRating,
  findUnassignedDefect,
  findWorstAssignedDefect,
  type AnswerInput,
  type ComponentRatingInput,
} from './answers';
import {isImprovement} from './ratings';

/** An answer whose item is amber or red. */
export interface DefectAnswer extends AnswerInput {
  rating: Rating;
  componentRatings: ComponentRatingInput[];
}

export const isDefectAnswer = <TAnswer extends AnswerInput>(
  answer: TAnswer | undefined,
): answer is TAnswer & DefectAnswer =>
  isDefect(answer?.rating) && answer?.componentRatings !== undefined;

/**
 * A single assigned defect follows the item's rating. Several are only capped
 * by it, because the owner must say which of them is worse.
 */
const changeDefectRating = (
  answer: DefectAnswer,
  rating: Rating,
): DefectAnswer => {
  const {componentRatings, boatDefect} = answer;
  const hasOneDefect = componentRatings.length + (boatDefect ? 1 : 0) === 1;
  const applyRating = <TDefect extends {rating: Rating}>(
    defect: TDefect,
  ): TDefect =>
    hasOneDefect || isImprovement(defect.rating, rating)
      ? {...defect, rating}
      : defect;
  return {
    ...answer,
    rating,
    componentRatings: componentRatings.map(applyRating),
    boatDefect: boatDefect && applyRating(boatDefect),
  };
};

interface ItemScope {
  hasComponents: boolean;
  /** Prefills a defect on the boat, so a known one is not recorded as new. */
  knownDefect: string;
}

/** The answer after a tap on a rating button, N/A or Skip. */
export const rateItem = (
  previous: AnswerInput | undefined,
  rating: ItemRating,
  {hasComponents, knownDefect}: ItemScope,
): AnswerInput => {
  if (!isRating(rating) || !isDefect(rating)) {
    return {rating};
  }
  if (isDefectAnswer(previous)) {
    return previous.rating === rating
      ? previous
      : changeDefectRating(previous, rating);
  }
  return hasComponents
    ? {rating}
    : {rating, boatDefect: {rating, description: knownDefect}};
};

/** Removing a component keeps the item's rating, as an unassigned defect. */
export const toggleComponent = (
  answer: DefectAnswer,
  componentId: Id,
): DefectAnswer => ({
  ...answer,
  componentRatings: findComponentRating(answer, componentId)
    ? answer.componentRatings.filter(named => named.componentId !== componentId)
    : [...answer.componentRatings, {componentId, rating: answer.rating}],
});

export const toggleBoatDefect = (
  answer: DefectAnswer,
  description: string,
): DefectAnswer => ({
  ...answer,
  boatDefect: answer.boatDefect
    ? undefined
    : {rating: answer.rating, description},
});

/** The item takes its worst defect's rating, unless one is still unassigned. */
const updateDefects = (
  answer: DefectAnswer,
  defects: Partial<Pick<DefectAnswer, 'componentRatings' | 'boatDefect'>>,
): DefectAnswer => {
  const updated = {...answer, ...defects};
  const rating =
    findUnassignedDefect(answer) ?? findWorstAssignedDefect(updated);
  return {...updated, rating: rating ?? answer.rating};
};

export const updateComponentRating = (
  answer: DefectAnswer,
  componentId: Id,
  changes: Partial<Omit<ComponentRatingInput, 'componentId'>>,
): DefectAnswer =>
  updateDefects(answer, {
    componentRatings: answer.componentRatings.map(named =>
      named.componentId === componentId ? {...named, ...changes} : named,
    ),
  });

export const updateBoatDefect = (
  answer: DefectAnswer,
  changes: Partial<BoatDefect>,
): DefectAnswer =>
  updateDefects(answer, {
    boatDefect: answer.boatDefect && {...answer.boatDefect, ...changes},
  });
