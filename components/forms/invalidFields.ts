import {createContext, useContext, useEffect, useId, useState} from 'react';

/** Ids of the page's fields whose text is invalid and therefore not stored. */
export const InvalidFieldsContext = createContext(new Set<string>());

export const useInvalidFields = (): Set<string> =>
  useState(() => new Set<string>())[0];

/** While `isInvalid`, leaving the page is refused, because it would lose text. */
export const useReportInvalidField = (isInvalid: boolean): void => {
  const invalidFields = useContext(InvalidFieldsContext);
  const fieldId = useId();
  useEffect(() => {
    if (isInvalid) {
      invalidFields.add(fieldId);
    }
    return () => {
      invalidFields.delete(fieldId);
    };
  }, [invalidFields, fieldId, isInvalid]);
};
