import {groupByKey} from '../../domain/collections';
import type {OpenFinding} from '../../domain/inspections/findings';
import {RATINGS_BY_SCHEME} from '../../domain/inspections/ratings';
import {STAY_KINDS, type Component} from '../../domain/records/component';
import type {Rig} from '../../domain/records/inspection';
import {formatComponentCounts} from '../../i18n/componentCounts';
import {formatComponentName} from '../../i18n/componentNames';
import type {Formatter} from '../../i18n/formatter';
import {formatRating} from '../../i18n/inspectionText';
import type {InspectionRun} from './inspectionRun';
import {messages, stayCountMessages} from './messages';

const MIN_COUNT_FOR_ALL = 3;

/** Stays are counted by kind, and a part of no standard kind is named. */
const listPhrases = (
  formatter: Formatter,
  components: readonly Component[],
  rig: Rig,
): string[] =>
  [...groupByKey(components, ({kind}) => kind)].flatMap(([kind, group]) => {
    if (kind === 'other') {
      return group.map(other =>
        formatComponentName(formatter, other, rig, 'short'),
      );
    }
    const stayKind = STAY_KINDS.find(candidate => candidate === kind);
    return stayKind
      ? formatter.formatText(stayCountMessages[stayKind], {count: group.length})
      : formatComponentCounts(formatter, group);
  });

/** Names what a Good would rate: `Good covers all 10 turnbuckles.` */
export const formatCoverage = (
  formatter: Formatter,
  {template, rig}: Pick<InspectionRun, 'template' | 'rig'>,
  components: readonly Component[],
  findings: readonly OpenFinding[],
): string => {
  const {formatText} = formatter;
  const {good} = RATINGS_BY_SCHEME[template.ratingScheme];
  const rating = formatRating(formatter, good, template);
  const covered = components.filter(
    component => !findings.some(({id}) => id === component.id),
  );
  const phrases = listPhrases(formatter, covered, rig);
  const isWholeKind =
    phrases.length === 1 &&
    covered.length === components.length &&
    covered.length >= MIN_COUNT_FOR_ALL;

  const sentences: string[] = [];
  if (covered.length > 0) {
    const message = isWholeKind ? messages.coversAll : messages.covers;
    sentences.push(
      formatText(message, {rating, components: phrases.join(', ')}),
    );
  }
  if (findings.length > 0) {
    sentences.push(
      formatText(messages.findingsStay, {rating, count: findings.length}),
    );
  }
  return sentences.join(' ');
};
