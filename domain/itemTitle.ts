import type {ChecklistItem} from './records/checklist';

export const getNumberedTitle = ({
  number,
  title,
}: Pick<ChecklistItem, 'number' | 'title'>): string =>
  number ? `${number} ${title}` : title;
