import {useCallback, useRef} from 'react';
import {Keyboard} from 'react-native';
import type {ChoiceRequest} from '../device/ports/screens';
import {useDevice} from './services';

/** Resolves after the sheet has closed, to undefined when it was dismissed. */
type AskChoice = <TValue extends string>(
  request: ChoiceRequest<TValue>,
) => Promise<TValue | undefined>;

export const useAskChoice = (): AskChoice => {
  const {navigation} = useDevice();
  const isOpenRef = useRef(false);

  return useCallback(
    async request => {
      // A double tap must not stack two sheets.
      if (isOpenRef.current) {
        return undefined;
      }
      isOpenRef.current = true;
      Keyboard.dismiss();
      try {
        const optionIndex = await new Promise<number | undefined>(
          (resolve, reject) => {
            navigation
              .openScreen('ChoiceSheet', {...request, onResult: resolve})
              .catch(reject);
          },
        );
        return optionIndex === undefined
          ? undefined
          : request.options[optionIndex]?.value;
      } finally {
        isOpenRef.current = false;
      }
    },
    [navigation],
  );
};
