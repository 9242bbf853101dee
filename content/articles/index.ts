import {normalizeSearchText} from '../../domain/input/text';
import type {Article} from './article';
import {chainplateFailures} from './chainplateFailures';
import {dyePenetrant} from './dyePenetrant';
import {failureModes} from './failureModes';
import {goingAloft} from './goingAloft';
import {insuranceSurveys} from './insuranceSurveys';
import {replacementSchedules} from './replacementSchedules';
import {rigAnatomy} from './rigAnatomy';
import {rodRigging} from './rodRigging';
import {stockingTest} from './stockingTest';
import {swageInspection} from './swageInspection';
import {syntheticRigging} from './syntheticRigging';
import {tensionGauge} from './tensionGauge';
import {winterCare} from './winterCare';
import {wireTypes} from './wireTypes';

/** In display order, grouped by topic. */
export const ARTICLES: Article[] = [
  rigAnatomy,
  failureModes,
  swageInspection,
  stockingTest,
  chainplateFailures,
  dyePenetrant,
  tensionGauge,
  goingAloft,
  wireTypes,
  rodRigging,
  syntheticRigging,
  replacementSchedules,
  winterCare,
  insuranceSurveys,
];

export const findArticle = (articleId: string): Article | undefined =>
  ARTICLES.find(({id}) => id === articleId);

/** Articles whose title contains every word of `query`, in any order. */
export const searchArticles = (query: string): Article[] => {
  const normalizeText = (text: string): string =>
    normalizeSearchText(text).replace(/'/g, '');
  const words = normalizeText(query).split(/[ ,.?"-]/);
  return ARTICLES.filter(({title}) => {
    const normalizedTitle = normalizeText(title);
    return words.every(word => normalizedTitle.includes(word));
  });
};
