import {listApplicableComponents} from '../componentKinds';
import {isDefect, isRating} from '../condition';
import type {ChecklistItem} from '../records/checklist';
import type {Id, Table, Timestamp} from '../records/common';
import type {
  AnswerRatings,
  BoatDefect,
  ComponentRating,
  ItemRating,
  Rating,
  RerateReason,
  RigSnapshot,
} from '../records/inspection';
import {findWorstDefect, isGood, isImprovement} from './ratings';

export type ComponentRatingInput = Pick<
  ComponentRating,
  'componentId' | 'rating' | 'location' | 'reason'
>;

/** Everything that one page says. It replaces the page's previous answer. */
export interface AnswerInput {
  rating: ItemRating;
  componentRatings?: ComponentRatingInput[];
  /** With a defect: the applicable components that are not named are good. */
  coversRemaining?: boolean;
  boatDefect?: BoatDefect;
  /** Required when a defect of the previous answer is removed or improved. */
  withdrawalReason?: RerateReason;
}

export interface AnswerContext {
  item: ChecklistItem;
  rigSnapshot: RigSnapshot;
  /** The rating that a new one is compared with, by component id. */
  currentRatings: Table<{rating: Rating}>;
  previous?: AnswerRatings;
  sequence: number;
  now: Timestamp;
}

export const findComponentRating = <TRating extends ComponentRatingInput>(
  answer: {componentRatings?: TRating[]} | undefined,
  componentId: Id,
): TRating | undefined =>
  answer?.componentRatings?.find(named => named.componentId === componentId);

/** The worst defect that `answer` assigns to a component or to the boat. */
export const findWorstAssignedDefect = ({
  componentRatings = [],
  boatDefect,
}: AnswerInput): Rating | undefined =>
  findWorstDefect(
    [...componentRatings, ...(boatDefect ? [boatDefect] : [])].map(
      ({rating}) => rating,
    ),
  );

/** A defect that was given to the item but not yet to any component. */
export const findUnassignedDefect = (
  answer: AnswerInput,
): Rating | undefined =>
  isRating(answer.rating) &&
  isImprovement(answer.rating, findWorstAssignedDefect(answer))
    ? answer.rating
    : undefined;

/** An item is never rated better than its worst defect. */
const getItemRating = (input: AnswerInput): ItemRating =>
  findUnassignedDefect(input) ?? findWorstAssignedDefect(input) ?? input.rating;

/** The worst defect of `previous` that `input` removes or improves. */
export const findWithdrawnDefect = (
  previous: AnswerRatings | undefined,
  input: AnswerInput,
): Rating | undefined => {
  if (!previous) {
    return undefined;
  }
  const changes = [
    {from: previous.rating, to: getItemRating(input)},
    {from: previous.boatDefect?.rating, to: input.boatDefect?.rating},
    ...previous.componentRatings.map(({componentId, rating}) => ({
      from: rating,
      to: findComponentRating(input, componentId)?.rating,
    })),
  ];
  return findWorstDefect(
    changes.flatMap(({from, to}) =>
      from && isRating(from) && isImprovement(from, to) ? [from] : [],
    ),
  );
};

/** An unchanged rating keeps its position in the order of all ratings. */
const createComponentRating = (
  {componentId, rating, location, reason}: ComponentRatingInput,
  {previous, currentRatings, sequence, now, rigSnapshot}: AnswerContext,
): ComponentRating => {
  const previousRating = findComponentRating(previous, componentId);
  if (previousRating?.rating === rating) {
    return {...previousRating, location};
  }
  const currentRating = currentRatings[componentId]?.rating;
  return {
    componentId,
    rating,
    location: isDefect(rating) ? location : undefined,
    reason: isImprovement(currentRating, rating) ? reason : undefined,
    sequence,
    ratedAt: now,
    rigSnapshotId: previousRating?.rigSnapshotId ?? rigSnapshot.id,
  };
};

const listOpenFindingIds = ({
  item,
  rigSnapshot,
  currentRatings,
}: AnswerContext): Id[] =>
  listApplicableComponents(item, rigSnapshot.components)
    .map(({id}) => id)
    .filter(id => isDefect(currentRatings[id]?.rating));

type Coverage = Pick<
  AnswerRatings,
  | 'sequence'
  | 'answeredAt'
  | 'rigSnapshotId'
  | 'coversRemaining'
  | 'excludedComponentIds'
>;

const getCoverage = (input: AnswerInput, context: AnswerContext): Coverage => {
  const rating = getItemRating(input);
  // Until the defect is assigned, any of the other components could have it.
  const areOthersGood =
    isDefect(rating) &&
    input.coversRemaining === true &&
    !findUnassignedDefect(input);
  // Editing a page's defects is not a new look at its other components.
  if (areOthersGood && context.previous?.coversRemaining) {
    return context.previous;
  }
  const coversRemaining = areOthersGood || isGood(rating);
  return {
    sequence: context.sequence,
    answeredAt: context.now,
    rigSnapshotId: context.rigSnapshot.id,
    coversRemaining,
    excludedComponentIds: coversRemaining ? listOpenFindingIds(context) : [],
  };
};

const getRevision = (
  input: AnswerInput,
  previous: AnswerRatings | undefined,
): AnswerRatings['revision'] => {
  const previousRating = findWithdrawnDefect(previous, input);
  const reason = input.withdrawalReason;
  return previousRating && reason && reason !== 'mistake'
    ? {previousRating, reason}
    : previous?.revision;
};

/** `input` must have passed `findAnswerError`. */
export const createAnswer = (
  input: AnswerInput,
  context: AnswerContext,
): AnswerRatings => ({
  ...getCoverage(input, context),
  rating: getItemRating(input),
  componentRatings: (input.componentRatings ?? []).map(named =>
    createComponentRating(named, context),
  ),
  boatDefect: input.boatDefect,
  revision: getRevision(input, context.previous),
});
