import {getRatingCondition, type Condition} from '../../domain/condition';
import type {ItemCounts} from '../../domain/inspections/itemCounts';
import {RATINGS_BY_SCHEME} from '../../domain/inspections/ratings';
import {getNumberedTitle} from '../../domain/itemTitle';
import type {ChecklistTemplate} from '../../domain/records/checklist';
import type {Id} from '../../domain/records/common';
import type {Component} from '../../domain/records/component';
import type {ItemRating, Rig} from '../../domain/records/inspection';
import type {
  InspectionReport,
  ReportPhoto,
  RigReport,
} from '../../domain/reports/types';
import {formatComponentName, type NameLength} from '../../i18n/componentNames';
import type {Formatter} from '../../i18n/formatter';
import {formatRating} from '../../i18n/inspectionText';
import {joinDetails} from '../../i18n/joinText';
import type {Cell, DocumentPhoto} from '../model';

/** An inspection's report, or a rig summary, which has no checklist. */
export type AnyReport = RigReport &
  Partial<Pick<InspectionReport, 'inspection' | 'template'>>;

export interface RatingCell extends Cell {
  condition: Condition;
}

export const findReportComponent = (
  {namingRigs}: RigReport,
  componentId: Id | undefined,
): {component: Component; rig: Rig} | undefined => {
  for (const rig of namingRigs) {
    const component = rig.components.find(({id}) => id === componentId);
    if (component) {
      return {component, rig};
    }
  }
  return undefined;
};

/** A component's name as it was then, or the description of a boat defect. */
export const formatSubject = (
  formatter: Formatter,
  report: RigReport,
  {componentId, description = ''}: {componentId?: Id; description?: string},
  length: NameLength = 'full',
): string => {
  const match = findReportComponent(report, componentId);
  return match
    ? formatComponentName(formatter, match.component, match.rig, length)
    : description;
};

/** An insurer's form keeps its own numbers. Other checklists count from 1. */
export const formatItem = (
  {items, insurerWording}: ChecklistTemplate,
  itemId: string | undefined,
): string => {
  const index = items.findIndex(({id}) => id === itemId);
  const item = items[index];
  if (!item) {
    return '';
  }
  return insurerWording || items.length === 1
    ? getNumberedTitle(item)
    : getNumberedTitle({...item, number: `${index + 1}.`});
};

export const createRatingCell = (
  formatter: Formatter,
  rating: ItemRating,
  template?: ChecklistTemplate,
): RatingCell => ({
  text: formatRating(formatter, rating, template),
  condition: getRatingCondition(rating),
});

export const createDocumentPhoto = (
  {formatDate}: Formatter,
  {photo, image}: ReportPhoto,
  subject: string,
): DocumentPhoto => ({
  photoId: photo.id,
  image,
  caption: joinDetails([subject, photo.caption, formatDate(photo.takenAt)]),
});

/** `1 Poor` and `2 Fair`, for the counts that are not zero. */
export const listDefectCounts = (
  formatter: Formatter,
  counts: ItemCounts,
  template: ChecklistTemplate,
): RatingCell[] =>
  (['poor', 'fair'] as const)
    .filter(condition => counts[condition] > 0)
    .map(condition => {
      const rating = RATINGS_BY_SCHEME[template.ratingScheme][condition];
      const label = formatRating(formatter, rating, template);
      return {text: `${counts[condition]} ${label}`, condition};
    });
