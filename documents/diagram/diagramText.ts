import type {Viewpoint} from '../../domain/diagram/types';
import type {Rig} from '../../domain/records/inspection';
import {formatMastName} from '../../i18n/componentNames';
import {createMessages, type Message} from '../../i18n/createMessages';
import type {Formatter} from '../../i18n/formatter';
import {conditionMessages} from '../../i18n/vocabulary';
import type {SymbolName} from './symbols';

export const diagramMessages = createMessages('diagram', {
  side: 'From the side',
  astern: 'From astern',
  mastSide: '{mast}, from the side',
  mastAstern: '{mast}, from astern',
  sideHelp:
    'Where port and starboard overlap, the worse one shows. The mark at the foot of a stay is its worst fitting.',
  poor: 'Poor or overdue',
  pending: 'Defect in an unfinished inspection',
});

export const symbolMessages: Record<SymbolName, Message> = {
  ...conditionMessages,
  poor: diagramMessages.poor,
  pending: diagramMessages.pending,
};

export const formatViewpointTitle = (
  formatter: Formatter,
  {kind, mast}: Viewpoint,
  {masts}: Rig,
): string => {
  const {side, astern, mastSide, mastAstern} = diagramMessages;
  const isAstern = kind === 'astern';
  return mast && masts.length > 1
    ? formatter.formatText(isAstern ? mastAstern : mastSide, {
        mast: formatMastName(formatter, mast),
      })
    : formatter.formatText(isAstern ? astern : side);
};
