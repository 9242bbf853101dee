import {deepStrictEqual} from 'node:assert';
import fc from 'fast-check';
import {importContent, saveExport} from '../../testing/backups';
import {createPopulatedStore} from '../../testing/populatedStore';
import {getRecords, restartStore} from '../../testing/storedRecords';
import {createTestStore} from '../../testing/testStore';
import {selectOpenFindings} from '../inspections/findings';
import {selectBoatCondition} from '../rig/rigStatus';
import {selectTimeline} from '../rig/timeline';
import {exportRecords} from './exportBackup';

const MUTATION_COUNT = 2000;
const TIMEOUT_MILLISECONDS = 180_000;

const REPLACEMENTS = [
  undefined,
  null,
  true,
  -1,
  0,
  0.5,
  1e308,
  '',
  '..',
  '__proto__',
  '<img src=x>',
  'x'.repeat(5000),
  [],
  [null],
  {},
];

/** One path per distinct field, so that large tables do not crowd out the rest. */
const groupPaths = (value, path = [], groups = new Map()) => {
  for (const [key, child] of Object.entries(value)) {
    const childPath = [...path, key];
    const fieldName = childPath.join('.').replace(/\.\d+/g, '[]');
    groups.set(fieldName, [...(groups.get(fieldName) ?? []), childPath]);
    if (typeof child === 'object') {
      groupPaths(child, childPath, groups);
    }
  }
  return groups;
};

const getValue = (json, path) => path.reduce((value, key) => value[key], json);

/** Sets one field to an invalid value, or to its value in another record. */
const createMutationArbitrary = text => {
  const json = JSON.parse(text);
  return fc.constantFrom(...groupPaths(json).values()).chain(paths =>
    fc.record({
      path: fc.constantFrom(...paths),
      value: fc.oneof(
        {weight: 9, arbitrary: fc.constantFrom(...REPLACEMENTS)},
        {
          weight: 1,
          arbitrary: fc
            .constantFrom(...paths)
            .map(path => getValue(json, path)),
        },
      ),
    }),
  );
};

const applyMutation = (text, {path, value}) => {
  const json = JSON.parse(text);
  getValue(json, path.slice(0, -1))[path.at(-1)] = value;
  return JSON.stringify(json);
};

const runSelectors = (state, componentId) => {
  for (const boatId of Object.keys(state.boats)) {
    selectBoatCondition(state, boatId);
    selectOpenFindings(state, boatId);
  }
  selectTimeline(state, componentId);
};

test(
  'a mutated backup is either refused with a cause or imported whole',
  async () => {
    const source = await createPopulatedStore();
    const text = (await saveExport(source, exportRecords)).toString();
    const app = await createTestStore();
    const setMany = jest.spyOn(app.device.storage, 'setMany');

    await fc.assert(
      fc.asyncProperty(createMutationArbitrary(text), async mutation => {
        const stateBefore = app.getState();
        setMany.mockClear();

        const result = await importContent(app, applyMutation(text, mutation));

        if (result.ok) {
          deepStrictEqual(getRecords(await restartStore(app)), getRecords(app));
          runSelectors(app.getState(), source.stay.id);
        } else {
          // An exception in the checks would surface as `deviceFailed`.
          expect(result.error.code).not.toBe('deviceFailed');
          expect(app.getState()).toBe(stateBefore);
          expect(setMany).not.toHaveBeenCalled();
        }
      }),
      {seed: 1, numRuns: MUTATION_COUNT, unbiased: true},
    );
  },
  TIMEOUT_MILLISECONDS,
);
