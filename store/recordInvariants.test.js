import fc from 'fast-check';
import {isDefect} from '../domain/condition';
import {findComponentRating} from '../domain/inspections/answers';
import {buildLatestRatings} from '../domain/inspections/latestRatings';
import {isImprovement} from '../domain/inspections/ratings';
import {
  listComponentResults,
  listWorstResults,
} from '../domain/inspections/results';
import {mapTables, TABLE_NAMES} from '../domain/tables';
import {addBoat} from '../testing/boats';
import {
  applyOperation,
  inspectionOperationArbitrary,
  operationArbitrary,
} from '../testing/randomOperations';
import {getReportBody} from '../testing/reports';
import {getPhotoContents, getRecords} from '../testing/storedRecords';
import {createTestStore} from '../testing/testStore';
import {
  selectFindingsAtCompletion,
  selectOpenFindings,
  selectPendingDefects,
} from './inspections/findings';
import {
  selectCompletedInspections,
  selectRatingHistory,
} from './inspections/inspections';
import {selectBoatOpenInspection} from './inspections/openInspections';
import {validateTables} from './validation/validateTables';

const sampleSequences = (arbitrary, length, numRuns) =>
  fc.sample(fc.array(arbitrary, {minLength: length, maxLength: length}), {
    seed: 20270312,
    numRuns,
    unbiased: true,
  });

const SEQUENCES = [
  ...sampleSequences(inspectionOperationArbitrary, 50, 16),
  ...sampleSequences(operationArbitrary, 150, 6),
];

/** The store after each sequence, and the states around each operation. */
const stores = [];
const steps = [];

beforeAll(async () => {
  for (const operations of SEQUENCES) {
    const store = await createTestStore();
    const boatIds = [addBoat(store), addBoat(store)].map(({boat}) => boat.id);
    for (const operation of operations) {
      const boatId = boatIds[operation.boatIndex];
      const before = store.getState();
      await applyOperation(store, boatId, operation);
      steps.push({store, operation, boatId, before, after: store.getState()});
      if (operation.type === 'deleteBoat') {
        boatIds[operation.boatIndex] = addBoat(store).boat.id;
      }
    }
    stores.push(store);
  }
});

const listStepsExcept = (...types) =>
  steps.filter(({operation}) => !types.includes(operation.type));

/** The records that a step changed or removed, as they were before it. */
const listChangedRecords = ({before, after}, tableName) =>
  Object.values(before[tableName]).filter(
    record => after[tableName][record.id] !== record,
  );

test('the sequences fill every table', () => {
  const emptyTableNames = TABLE_NAMES.filter(tableName =>
    stores.every(
      store => Object.keys(store.getState()[tableName]).length === 0,
    ),
  );
  expect(emptyTableNames).toEqual([]);
});

test('a finding improves only by a rating by name with a reason', () => {
  const reasons = listStepsExcept('deleteBoat').flatMap(step =>
    listChangedRecords(step, 'latestRatings').flatMap(({id, rating}) => {
      const latest = step.after.latestRatings[id];
      const answer = step.after.inspections[latest.inspectionId].answers.find(
        ({itemId}) => itemId === latest.itemId,
      );
      return isImprovement(rating, latest.rating)
        ? [findComponentRating(answer, id)?.reason]
        : [];
    }),
  );
  expect(reasons.length).toBeGreaterThan(5);
  expect(reasons).not.toContain(undefined);
});

test('an unfinished defect survives completion and a discard that keeps records', () => {
  const outcomes = steps
    .filter(
      ({operation: {type, flag}}) =>
        type === 'complete' || (type === 'discard' && flag),
    )
    .filter(({after, boatId}) => !selectBoatOpenInspection(after, boatId))
    .flatMap(({before, after, boatId}) =>
      selectPendingDefects(before, boatId).map(({componentId, rating}) => ({
        recorded: rating,
        shown: after.latestRatings[componentId]?.rating,
      })),
    );
  expect(outcomes.filter(({shown}) => isDefect(shown)).length).toBeGreaterThan(
    5,
  );
  expect(
    outcomes.filter(({recorded, shown}) => isImprovement(recorded, shown)),
  ).toEqual([]);
});

test.each(['inspections', 'rigSnapshots', 'checklistSnapshots', 'corrections'])(
  'no record in %s ever changes',
  tableName => {
    const changed = listStepsExcept('deleteBoat').flatMap(step =>
      listChangedRecords(step, tableName),
    );
    expect(changed).toEqual([]);
  },
);

test.each(['tensionReadings', 'photos'])(
  "none of a completed inspection's %s ever changes",
  tableName => {
    const changed = listStepsExcept('deleteBoat', 'markPhoto').flatMap(step =>
      listChangedRecords(step, tableName).filter(
        ({inspectionId}) => inspectionId in step.before.inspections,
      ),
    );
    expect(changed).toEqual([]);
  },
);

test("a report's body is the same at the end as at its completion", () => {
  for (const store of stores) {
    for (const id of Object.keys(store.getState().inspections)) {
      const {after} = steps.find(
        step => step.store === store && id in step.after.inspections,
      );
      expect(getReportBody(store.getState(), id)).toEqual(
        getReportBody(after, id),
      );
    }
  }
});

test("an operation on one boat changes none of another boat's records", () => {
  const foreignRecords = listStepsExcept('moveQuote', 'deletePart').flatMap(
    ({boatId, before, after}) =>
      Object.values(
        mapTables(tableName => [
          ...listChangedRecords({before, after}, tableName),
          ...listChangedRecords({before: after, after: before}, tableName),
        ]),
      )
        .flat()
        .filter(record => record.boatId && record.boatId !== boatId),
  );
  expect(foreignRecords).toEqual([]);
});

test('no record refers to a missing record or to one of another boat', async () => {
  for (const store of stores) {
    const records = getRecords(store);
    const tables = mapTables(tableName => Object.values(records[tableName]));
    await expect(validateTables(tables)).resolves.toEqual(records);
  }
});

test('no photo refers to a missing file', () => {
  const contents = stores.flatMap(store =>
    Object.values(getPhotoContents(store)),
  );
  expect(contents.length).toBeGreaterThan(5);
  expect(contents).not.toContain(undefined);
});

test('the index of latest ratings equals its rebuild', () => {
  for (const {after} of steps.filter(
    step => step.before.inspections !== step.after.inspections,
  )) {
    expect(buildLatestRatings(Object.values(after.inspections), after)).toEqual(
      after.latestRatings,
    );
  }
});

test('the findings derived for a completion are those that were open then', () => {
  const completions = listStepsExcept('deleteBoat').filter(
    ({before, after}) => before.inspections !== after.inspections,
  );
  for (const {after, boatId} of completions) {
    const [{id}] = selectCompletedInspections(after, boatId);
    expect(selectFindingsAtCompletion(after, id)).toEqual(
      selectOpenFindings(after, boatId),
    );
  }
});

test("a component's history has each inspection's worst result for it", () => {
  for (const state of stores.map(store => store.getState())) {
    const expected = Object.values(state.inspections).flatMap(inspection =>
      listWorstResults(listComponentResults(inspection, state)).map(
        ({componentId, rating}) => `${inspection.id} ${componentId} ${rating}`,
      ),
    );
    const actual = Object.keys(state.components).flatMap(componentId =>
      selectRatingHistory(state, componentId).map(
        ({inspectionId, rating}) => `${inspectionId} ${componentId} ${rating}`,
      ),
    );
    expect(actual.sort()).toEqual(expected.sort());
  }
});
