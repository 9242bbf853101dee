import {getRatingCondition, isDefect} from '../condition';
import type {Id, Table} from '../records/common';
import type {Answer, LatestRating, Rating} from '../records/inspection';
import type {Photo} from '../records/photo';
import {findComponentRating, findWorstAssignedDefect} from './answers';
import {isNewerThan} from './latestRatings';
import {
  findWorstResult,
  groupByComponent,
  listNamedResults,
  type ComponentResult,
} from './results';

/** The defects of one page of a discarded inspection, as a quick rating. */
interface KeptDefects {
  answer: Answer;
  /** Every page with a defect on the same components. */
  relatedItemIds: string[];
}

const listComponentDefects = (answers: readonly Answer[]): ComponentResult[] =>
  answers.flatMap(listNamedResults).filter(({rating}) => isDefect(rating));

/** A component counts once, however many pages name it. */
export const countDefects = (answers: readonly Answer[]): number =>
  groupByComponent(listComponentDefects(answers)).size +
  answers.filter(({boatDefect}) => boatDefect).length;

const toFourStateDefect = <TDefect extends {rating: Rating}>(
  defect: TDefect,
): TDefect => ({
  ...defect,
  rating: getRatingCondition(defect.rating) === 'poor' ? 'poor' : 'fair',
});

/**
 * A component keeps only its worst defect, with its original `sequence`, so it
 * gets the same color as completing the inspection would give it.
 */
export const listKeptDefects = (
  answers: readonly Answer[],
  latestRatings: Table<LatestRating>,
): KeptDefects[] => {
  const defects = listComponentDefects(answers);
  const findKeptItemId = (componentId: Id): string | undefined => {
    const results = defects.filter(
      defect => defect.componentId === componentId,
    );
    const pending = results.filter(result =>
      isNewerThan(result, latestRatings[componentId]),
    );
    return (findWorstResult(pending) ?? findWorstResult(results))?.itemId;
  };

  return answers.flatMap(source => {
    const {itemId, boatDefect} = source;
    const answer = {
      ...source,
      componentRatings: source.componentRatings
        .filter(({componentId}) => findKeptItemId(componentId) === itemId)
        .map(toFourStateDefect),
      boatDefect: boatDefect && toFourStateDefect(boatDefect),
      coversRemaining: false,
      excludedComponentIds: [],
      revision: undefined,
      diameters: undefined,
    };
    const rating = findWorstAssignedDefect(answer);
    const related = defects.filter(({componentId}) =>
      findComponentRating(answer, componentId),
    );
    const relatedItemIds = related.map(defect => defect.itemId);
    const note =
      [source, ...related].find(page => page.note !== '')?.note ?? '';
    return rating ? {answer: {...answer, rating, note}, relatedItemIds} : [];
  });
};

/** Moves the photos of each page with a defect to that defect's quick rating. */
export const listKeptPhotos = (
  photos: readonly Photo[],
  keptDefects: readonly (KeptDefects & {quickRatingId: Id})[],
): Photo[] =>
  photos.flatMap(photo => {
    const kept =
      keptDefects.find(({answer}) => answer.itemId === photo.itemId) ??
      keptDefects.find(({relatedItemIds}) =>
        relatedItemIds.some(itemId => itemId === photo.itemId),
      );
    return kept
      ? {...photo, inspectionId: kept.quickRatingId, itemId: kept.answer.itemId}
      : [];
  });
