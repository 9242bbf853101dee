import {getDiameterPercentChange} from '../domain/diameter';
import type {Dimension} from '../domain/records/common';
import {roundPercent} from '../domain/tension/change';
import {createMessages} from './createMessages';
import type {Formatter} from './formatter';

const messages = createMessages('diameterText', {
  nominal: 'the nominal {size}',
  previous: 'the last measurement, {size}',
  equal: 'Same as {reference}',
  smaller: '{percent}% under {reference}',
  larger: '{percent}% over {reference}',
});

/** `1.3% under the nominal 8 mm`. It states no limit: the owner rates the wire. */
export const formatDiameterChange = (
  {formatText, formatNumber}: Formatter,
  measured: Dimension,
  reference: Dimension,
  referenceKind: 'nominal' | 'previous',
): string => {
  const percent = getDiameterPercentChange(reference, measured);
  const values = {
    percent: formatNumber(roundPercent(percent)),
    reference: formatText(messages[referenceKind], {size: reference.text}),
  };
  if (percent === 0) {
    return formatText(messages.equal, values);
  }
  return formatText(percent > 0 ? messages.larger : messages.smaller, values);
};
