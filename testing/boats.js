import {BOAT_DETAIL_FIELDS} from '../domain/records/boat';
import {buildRig} from '../domain/rig/buildRig';
import {listMastPositions, MAST_COUNT_RANGES} from '../domain/rig/layout';
import {listPlannedSlots, NO_RIG_EDITS} from '../domain/rig/plan';
import {listVariations} from '../domain/rig/variations';
import {createBoat, saveBoatDetails} from '../store/rig/boats';
import {selectRig} from '../store/rig/rig';

/**
 * Defaults to a two-spreader sloop in 1x19 wire of unknown age. A spreader count
 * of 0 is an unstayed mast. `installDate` is `YYYY-MM-DD` or an `InstallDate`.
 * Any other `BoatPlan` field is passed through.
 */
export const createBoatPlan = ({
  rigType = 'sloop',
  spreaderCounts = Array(MAST_COUNT_RANGES[rigType].min).fill(2),
  material = 'wire1x19',
  installDate,
  ...overrides
} = {}) => ({
  ...NO_RIG_EDITS,
  name: 'Petrel',
  rigType,
  masts: listMastPositions(rigType, spreaderCounts.length).map(
    (position, sortIndex) => ({
      position,
      sortIndex,
      spreaderCount: spreaderCounts[sortIndex],
    }),
  ),
  defaultStaySpec: {
    material,
    installDate:
      typeof installDate === 'string'
        ? {date: installDate, precision: 'day'}
        : installDate,
  },
  specsByKey: {},
  ...overrides,
});

/** Adds a boat to `store` and returns its `Rig`. */
export const addBoat = (store, options) => {
  const boatId = store.dispatch(createBoat(createBoatPlan(options)));
  return selectRig(store.getState(), boatId);
};

/** A `Rig` for tests that need no store. */
export const createRig = options =>
  buildRig(createBoatPlan(options), {
    createId: key => key.replaceAll('/', ':'),
    createdAt: '2026-06-15T12:00:00.000Z',
  });

/**
 * `findComponent(rig, 'D1F', 'port')` is a stay, and
 * `findComponent(rig, 'D1F', 'port', 'swage')` is its fitting. Labels repeat
 * across masts, so the foremost match wins: narrow `rig` with `filterByMast`.
 */
export const findComponent = (rig, label, side = 'center', fittingKind) => {
  const parent = rig.components.find(
    component =>
      component.label === label && component.side === side && !component.stayId,
  );
  const match =
    parent && fittingKind
      ? rig.components.find(
          ({stayId, kind}) => stayId === parent.id && kind === fittingKind,
        )
      : parent;
  if (!match) {
    throw new Error(
      `No component with label=${label}, side=${side}, fittingKind=${fittingKind}`,
    );
  }
  return match;
};

export const filterByMast = (rig, position) => {
  const {id} = rig.masts.find(mast => mast.position === position);
  return {
    ...rig,
    components: rig.components.filter(({mastId}) => mastId === id),
  };
};

/** The plan after tapping the variation `name` on the mast at `mastIndex`. */
export const toggleVariation = (plan, name, mastIndex = 0) => {
  const {toggledInclusionByKey} = listVariations(
    listPlannedSlots(plan),
    plan.masts[mastIndex],
  ).find(variation => variation.name === name);
  return {
    ...plan,
    inclusionByKey: {...plan.inclusionByKey, ...toggledInclusionByKey},
  };
};

/** An entry for a plan's `customSlots`. Defaults to a part on the main mast. */
export const createCustomSlot = overrides => ({
  key: 'custom0',
  mastKey: 'main',
  kind: 'other',
  role: 'customPart',
  side: 'center',
  isDefault: true,
  ...overrides,
});

export const setBoatDetails = (
  {dispatch},
  boatId,
  {ageLimitYears, ...values},
) => {
  const blankValues = Object.fromEntries(
    BOAT_DETAIL_FIELDS.map(field => [field, '']),
  );
  dispatch(saveBoatDetails(boatId, {...blankValues, ...values}, ageLimitYears));
};
