import {memo, useState} from 'react';
import type {KeyboardTypeOptions} from 'react-native';
import type {Id} from '../../domain/records/common';
import type {Component} from '../../domain/records/component';
import type {Rig} from '../../domain/records/inspection';
import {useFormatter} from '../../helpers/services';
import {formatComponentName} from '../../i18n/componentNames';
import type {InputFormat} from '../forms/createInputFormat';
import {TextControl} from '../forms/TextControl';
import type {FocusChainProps} from '../forms/useFocusChain';

export interface MeasurementControlProps extends FocusChainProps {
  component: Component;
  rig: Rig;
  text: string;
  format: Pick<InputFormat<unknown>, 'formatEcho' | 'formatError'>;
  keyboardType: KeyboardTypeOptions;
  autoFocus: boolean;
  onChangeText: (componentId: Id, text: string) => void;
}

export const MeasurementControl = memo<MeasurementControlProps>(
  ({component, rig, text, format, onChangeText, ...inputProps}) => {
    const formatter = useFormatter();
    const [isFocused, setIsFocused] = useState(false);
    const error = format.formatError(text);
    return (
      <TextControl
        label={formatComponentName(formatter, component, rig, 'short')}
        value={text}
        // Unfinished text such as `5/` is only a hint until the field is left.
        hint={error ?? format.formatEcho(text)}
        error={isFocused ? undefined : error}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={nextText => onChangeText(component.id, nextText)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
    );
  },
);
