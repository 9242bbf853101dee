import {groupByKey} from '../../domain/collections';
import type {OpenFinding} from '../../domain/inspections/findings';
import {RATINGS_BY_SCHEME} from '../../domain/inspections/ratings';
import type {Component} from '../../domain/records/component';
import {formatComponentName} from '../../i18n/componentNames';
import type {Formatter} from '../../i18n/formatter';
import {formatRating} from '../../i18n/inspectionText';
import type {InspectionRun} from './inspectionRun';
import {kindCountMessages, messages} from './messages';

const MIN_COUNT_FOR_ALL = 3;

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
  const phrases = [...groupByKey(covered, ({kind}) => kind)].flatMap(
    ([kind, group]) =>
      kind === 'other'
        ? group.map(other =>
            formatComponentName(formatter, other, rig, 'short'),
          )
        : formatText(kindCountMessages[kind], {count: group.length}),
  );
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
