import type {FC, ReactNode} from 'react';
import {ListRow} from '../../components/ListRow';
import {Typography} from '../../components/Typography';
import {countItems} from '../../domain/inspections/itemCounts';
import type {ChecklistTemplate} from '../../domain/records/checklist';
import type {Inspection} from '../../domain/records/inspection';
import {useFormatter} from '../../helpers/services';
import {useColors} from '../../helpers/theme';
import type {Formatter} from '../../i18n/formatter';
import {formatCheckedCount} from '../../i18n/inspectionText';
import {messages} from './messages';

const formatLastCompletion = (
  formatter: Formatter,
  count: number,
  inspection: Inspection | undefined,
): string => {
  const {formatText, formatDate} = formatter;
  if (!inspection) {
    return formatText(messages.neverDone, {count});
  }
  const date = formatDate(inspection.completedAt);
  const lastDone = formatText(messages.lastDone, {count, date});
  const counts = countItems(inspection.answers);
  return counts.notChecked === 0
    ? lastDone
    : formatText(messages.lastDoneInPart, {
        lastDone,
        checkedCount: formatCheckedCount(formatter, counts),
      });
};

interface ChecklistRowProps {
  template: ChecklistTemplate;
  lastCompletion: Inspection | undefined;
  onPress: () => void;
  actions?: ReactNode;
}

export const ChecklistRow: FC<ChecklistRowProps> = ({
  template,
  lastCompletion,
  ...rowProps
}) => {
  const formatter = useFormatter();
  const colors = useColors();
  const {name, purpose, tools, items, insurerWording} = template;
  return (
    <ListRow title={name} {...rowProps}>
      <Typography variant="label" color={colors.action}>
        {formatLastCompletion(formatter, items.length, lastCompletion)}
      </Typography>
      <Typography variant="secondary" color={colors.text}>
        {insurerWording?.insurerName ?? purpose}
      </Typography>
      {tools.length > 0 && (
        <Typography variant="secondary">
          {formatter.formatText(messages.tools, {
            tools: tools.join(' · '),
          })}
        </Typography>
      )}
    </ListRow>
  );
};
