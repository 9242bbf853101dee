import type {Addendum, InspectionReport} from '../../domain/reports/types';
import {createMessages} from '../../i18n/createMessages';
import type {Formatter} from '../../i18n/formatter';
import type {Block, PrintableDocument} from '../model';
import {createAddendumSection} from './addendum';
import {createBodyBlocks} from './inspectionBody';

const messages = createMessages('inspectionDocument', {
  subtitle: 'Standing rigging inspection report, {date}',
  insurerSubtitle: 'Standing rigging inspection for {insurer}, {date}',
  corrected:
    'Corrected on {date}: see {count, plural, one {the correction} other {the # corrections}} in the addendum at the end.',
});

const createCorrectedNotice = (
  {formatText, formatDate}: Formatter,
  {corrections}: Addendum,
): Block[] => {
  const latest = corrections.at(-1);
  if (!latest) {
    return [];
  }
  const title = formatText(messages.corrected, {
    count: corrections.length,
    date: formatDate(latest.createdAt),
  });
  return [{type: 'notice', title, lines: []}];
};

/** Only the addendum, and the notice that points to it, change over time. */
export const createInspectionDocument = (
  formatter: Formatter,
  report: InspectionReport,
  addendum: Addendum,
): PrintableDocument => {
  const {formatText, formatDate} = formatter;
  const {inspection, template, rig, date} = report;
  const insurer = template.insurerWording?.insurerName ?? '';
  return {
    id: inspection.id,
    boatId: inspection.boatId,
    boatName: rig.boat.name,
    title: template.name,
    subtitle: formatText(
      insurer ? messages.insurerSubtitle : messages.subtitle,
      {
        insurer,
        date: formatDate(date),
      },
    ),
    date,
    blocks: [
      ...createCorrectedNotice(formatter, addendum),
      ...createBodyBlocks(formatter, report),
      ...createAddendumSection(formatter, report, addendum),
    ],
  };
};
