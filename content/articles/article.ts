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

export const DRAWING_IDS = [
  'labeledRig',
  'swageFaults',
  'chainplateSection',
  'spreaderAngle',
] as const;
export type DrawingId = (typeof DRAWING_IDS)[number];

export interface Article {
  id: ArticleId;
  title: string;
  topic: ArticleTopic;
  summary: string;
  /** Markdown. A link target is an `ArticleId`, an image source a `DrawingId`. */
  body: string;
  sources: string[];
}
