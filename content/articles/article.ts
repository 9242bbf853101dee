export type ArticleId =
  | 'rigAnatomy'
  | 'failureModes'
  | 'wireTypes'
  | 'rodRigging'
  | 'syntheticRigging'
  | 'swageInspection'
  | 'stockingTest'
  | 'chainplateFailures'
  | 'dyePenetrant'
  | 'tensionGauge'
  | 'goingAloft'
  | 'replacementSchedules'
  | 'winterCare'
  | 'insuranceSurveys';

export type ArticleTopic = 'basics' | 'inspecting' | 'materials' | 'ownership';

export interface Article {
  id: ArticleId;
  title: string;
  topic: ArticleTopic;
  summary: string;
  /** Markdown. A link target is an `ArticleId`, an image source a drawing id. */
  body: string;
  sources: string[];
}
