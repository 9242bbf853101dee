import type {OpenFinding} from '../../domain/inspections/findings';
import type {ComponentStatus} from '../../domain/rigStatus';
import type {Message} from '../../i18n/createMessages';
import {messages} from './messages';

export type RigRow = {key: string} & (
  | {type: 'diagram'}
  | {type: 'heading'; title: Message}
  | {type: 'finding'; finding: OpenFinding}
  | {type: 'component'; status: ComponentStatus}
);

export const DIAGRAM_ROWS: RigRow[] = [{key: 'diagram', type: 'diagram'}];

const createHeadingRow = (title: Message): RigRow => ({
  key: title.id,
  type: 'heading',
  title,
});

export const createListRows = (
  findings: readonly OpenFinding[],
  statuses: readonly ComponentStatus[],
): RigRow[] => {
  const componentRows = statuses.map((status): RigRow => ({
    key: status.component.id,
    type: 'component',
    status,
  }));
  if (findings.length === 0) {
    return componentRows;
  }
  return [
    createHeadingRow(messages.findings),
    ...findings.map((finding): RigRow => ({
      key: `finding/${finding.id}`,
      type: 'finding',
      finding,
    })),
    createHeadingRow(messages.components),
    ...componentRows,
  ];
};
