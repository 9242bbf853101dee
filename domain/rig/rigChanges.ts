import {indexById} from '../collections';
import type {Component} from '../records/component';

export interface RigChanges {
  added: Component[];
  renamed: Component[];
  removed: Component[];
}

export const compareComponents = (
  before: readonly Component[],
  after: readonly Component[],
): RigChanges => {
  const beforeById = indexById(before);
  const afterById = indexById(after);
  return {
    added: after.filter(({id}) => !beforeById[id]),
    renamed: after.filter(
      ({id, label}) => beforeById[id] && beforeById[id].label !== label,
    ),
    removed: before.filter(({id}) => !afterById[id]),
  };
};
