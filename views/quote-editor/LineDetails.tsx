import type {FC} from 'react';
import {useLengthFormat} from '../../components/forms/inputFormats';
import {MIXED_KEYBOARD_TYPE} from '../../components/forms/ParsedField';
import {
  QUOTE_LIMITS,
  type LineDraft,
  type QuoteLine,
} from '../../domain/records/quote';
import {useFormatter} from '../../helpers/services';
import {quoteMessages} from '../../i18n/quoteText';
import {GuardedText} from './GuardedText';
import {LineInput} from './LineInput';

interface LineDetailsProps {
  line: QuoteLine;
  onChange: (changes: Partial<LineDraft>) => void;
}

export const LineDetails: FC<LineDetailsProps> = ({line, onChange}) => {
  const {formatText} = useFormatter();
  const lengthFormat = useLengthFormat();
  const {cut} = line;
  return (
    <>
      <GuardedText
        multiline
        label={formatText(quoteMessages.description)}
        initialText={line.description}
        limit={QUOTE_LIMITS.lineTextLength}
        onSave={text => onChange({description: text.trim()})}
      />
      <GuardedText
        multiline
        label={formatText(quoteMessages.note)}
        initialText={line.note ?? ''}
        limit={QUOTE_LIMITS.lineTextLength}
        onSave={text => onChange({note: text.trim() || undefined})}
      />
      {cut && (
        <LineInput
          hasEcho
          label={formatText(quoteMessages.length)}
          lineDescription={line.description}
          keyboardType={MIXED_KEYBOARD_TYPE}
          format={lengthFormat}
          stored={{value: cut.length, invalidText: line.invalidText?.length}}
          onSave={({value = cut.length, invalidText}) =>
            onChange({
              cut: {...cut, length: value},
              invalidText: {length: invalidText},
            })
          }
        />
      )}
    </>
  );
};
