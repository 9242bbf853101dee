import {useField} from 'formik';
import type {Id} from '../../domain/records/common';

type Records = readonly {id: Id}[];

interface SelectionField {
  /** True when `records` is not empty and all of them are selected. */
  isSelected: (records: Records) => boolean;
  setSelected: (records: Records, isSelected: boolean) => void;
  error?: string;
}

/** Binds to a form value that is an array of record ids. */
export const useSelectionField = (name: string): SelectionField => {
  const [{value: selectedIds}, {error, touched}, {setValue}] =
    useField<Id[]>(name);
  return {
    isSelected: records =>
      records.length > 0 && records.every(({id}) => selectedIds.includes(id)),
    setSelected: (records, isSelected) => {
      const ids = records.map(({id}) => id);
      const otherIds = selectedIds.filter(id => !ids.includes(id));
      setValue(isSelected ? [...otherIds, ...ids] : otherIds);
    },
    error: touched ? error : undefined,
  };
};
