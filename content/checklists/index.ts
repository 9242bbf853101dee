import type {
  BundledTemplateId,
  ChecklistTemplate,
} from '../../domain/records/checklist';
import {annual} from './annual';
import {insurance} from './insurance';
import {postStorm} from './postStorm';
import {preSail} from './preSail';
import {seasonal} from './seasonal';

/** In display order. */
export const BUNDLED_TEMPLATES: Record<BundledTemplateId, ChecklistTemplate> = {
  preSail,
  seasonal,
  annual,
  postStorm,
  insurance,
};

export const findBundledTemplate = (
  templateId: string,
): ChecklistTemplate | undefined =>
  Object.values(BUNDLED_TEMPLATES).find(({id}) => id === templateId);
