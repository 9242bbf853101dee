import {useState, type FC} from 'react';
import {formMessages} from './formMessages';
import {TextControl, type TextControlProps} from './TextControl';
import {useReportInvalidField} from './invalidFields';
import {useFormatter} from '../../helpers/services';

interface AutosavedTextProps extends TextControlProps {
  initialText: string;
  /** Longer text stays in the field with an error and is not saved. */
  limit: number;
  onSave: (text: string) => void;
}

/** Saves on every keystroke, so the text survives the app being killed. */
export const AutosavedText: FC<AutosavedTextProps> = ({
  initialText,
  limit,
  onSave,
  ...controlProps
}) => {
  const {formatText} = useFormatter();
  const [text, setText] = useState(initialText);
  const isTooLong = text.length > limit;
  useReportInvalidField(isTooLong);

  const changeText = (nextText: string): void => {
    setText(nextText);
    if (nextText.length <= limit) {
      onSave(nextText);
    }
  };

  return (
    <TextControl
      value={text}
      onChangeText={changeText}
      error={
        isTooLong
          ? formatText(formMessages.textTooLong, {count: text.length, limit})
          : undefined
      }
      {...controlProps}
    />
  );
};
