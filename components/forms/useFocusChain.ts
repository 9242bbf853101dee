import {createRef, useMemo} from 'react';
import type {TextInput} from 'react-native';
import type {TextControlProps} from './TextControl';

export type FocusChainProps = Pick<
  TextControlProps,
  'inputRef' | 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'
>;

/**
 * Props that make the return key move through `fieldCount` fields in order. An
 * iOS number pad has no return key: `enterKeyHint` adds one in a toolbar.
 */
export const useFocusChain = (fieldCount: number): FocusChainProps[] =>
  useMemo(() => {
    const refs = Array.from({length: fieldCount}, () => createRef<TextInput>());
    return refs.map((inputRef, index) => {
      const nextRef = refs[index + 1];
      return {
        inputRef,
        enterKeyHint: nextRef ? 'next' : 'done',
        submitBehavior: nextRef ? 'submit' : 'blurAndSubmit',
        onSubmitEditing: () => nextRef?.current?.focus(),
      };
    });
  }, [fieldCount]);
