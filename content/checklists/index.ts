import type {ChecklistTemplate} from '../../domain/records/checklist';
import {preSail} from './preSail';

/** In display order. */
export const BUNDLED_TEMPLATES = {preSail};

export const findBundledTemplate = (
  templateId: string,
): ChecklistTemplate | undefined =>
  Object.values(BUNDLED_TEMPLATES).find(({id}) => id === templateId);
