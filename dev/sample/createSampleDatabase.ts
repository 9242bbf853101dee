import {subDays} from 'date-fns/subDays';
import {subYears} from 'date-fns/subYears';
import {toCalendarDate} from '../../domain/dates';
import type {BundledTemplateId} from '../../domain/records/checklist';
import type {Id} from '../../domain/records/common';
import type {Database} from '../../domain/records/database';
import {createDatabase, listRecords} from '../../domain/tables';
import {createBoat, saveBoatDetails} from '../../store/rig/boats';
import {replaceComponents} from '../../store/rig/componentEditing';
import {selectOpenFindings} from '../../store/inspections/findings';
import {saveQuickRating} from '../../store/inspections/quickRate';
import {saveTensionSheet} from '../../store/tension/tensionEditing';
import {createHistory, moveRecordsToHistory, type History} from './history';
import {listSampleBoats} from './sampleBoats';
import {
  CRACKED_SWAGE,
  runSampleInspection,
  SAMPLE_DEFECTS,
  STAINED_SWAGE,
} from './sampleInspections';
import {createSampleParts} from './sampleParts';
import {addSamplePhoto} from './samplePhotos';
import {getTuningPeriod, measureShrouds, SAMPLE_GAUGE} from './sampleTensions';
import {createSimulation, requireSuccess, type Simulation} from './simulation';

const HISTORY_YEARS = 8;
const INSPECTIONS_PER_BOAT = 75;
const READINGS_PER_INSPECTION = 4;
const PHOTOS_PER_INSPECTION = 2;
const DEFECT_PROBABILITY = 0.12;
const PHOTO_CAPTIONS = ['After cleaning', 'Outboard face', 'At lay-up', ''];

/** The last inspections, latest first, leave these findings open. */
const FINAL_DEFECTS = [CRACKED_SWAGE, STAINED_SWAGE];

const TEMPLATE_INTERVALS: [BundledTemplateId, number][] = [
  ['insurance', 31],
  ['postStorm', 23],
  ['annual', 9],
  ['seasonal', 7],
];

const chooseTemplateId = (inspectionNumber: number): BundledTemplateId =>
  TEMPLATE_INTERVALS.find(
    ([, interval]) => inspectionNumber % interval === 0,
  )?.[0] ?? 'preSail';

/** Replaces a red component or re-rates an amber one. True if it added a rating. */
const repairOpenFinding = (
  {dispatch, getState, now}: Simulation,
  boatId: Id,
): boolean => {
  const [finding] = selectOpenFindings(getState(), boatId);
  if (finding?.rating === 'fair' || finding?.rating === 'attention') {
    requireSuccess(
      dispatch(
        saveQuickRating({
          componentId: finding.id,
          rating: 'good',
          reason: 'repaired',
          note: 'Cleaned, serviced and checked again.',
        }),
      ),
    );
    return true;
  }
  if (finding) {
    const installDate = {date: toCalendarDate(now), precision: 'day'} as const;
    dispatch(
      replaceComponents(boatId, {
        componentIds: [finding.id],
        installDate,
        note: 'Fitted by the yard.',
      }),
    );
  }
  return false;
};

const addTensionSheet = (
  simulation: Simulation,
  boatId: Id,
  retuned: boolean,
): void => {
  const {unit, gaugeName} = SAMPLE_GAUGE;
  const tensions = measureShrouds(simulation, boatId).map(tension => ({
    ...tension,
    unit,
  }));
  requireSuccess(
    simulation.dispatch(
      saveTensionSheet({boatId, tensions, gaugeName, retuned}),
    ),
  );
};

const addComponentPhotos = (
  simulation: Simulation,
  boatId: Id,
  photoCount: number,
): void => {
  const {listComponents, pickRandom} = simulation;
  const subjects = listComponents(boatId).filter(({kind}) => kind !== 'toggle');
  for (let index = 0; index < photoCount; index++) {
    addSamplePhoto(
      simulation,
      {boatId, componentId: pickRandom(subjects).id},
      pickRandom(PHOTO_CAPTIONS),
    );
  }
};

const simulateHistory = (
  simulation: Simulation,
  history: History,
  boatId: Id,
  dates: Date[],
): void => {
  let {photoCount: targetPhotoCount, readingCount: targetReadingCount} =
    history;
  dates.forEach((date, index) => {
    const isRetuned = getTuningPeriod(date) !== getTuningPeriod(simulation.now);
    const inspectionNumber = index + 1;
    const finalDefect = FINAL_DEFECTS[dates.length - inspectionNumber];
    simulation.now = date;
    targetPhotoCount += PHOTOS_PER_INSPECTION;
    targetReadingCount += READINGS_PER_INSPECTION;
    if (isRetuned || history.readingCount < targetReadingCount) {
      addTensionSheet(simulation, boatId, isRetuned);
    }
    if (finalDefect || !repairOpenFinding(simulation, boatId)) {
      const defect =
        simulation.getRandom() < DEFECT_PROBABILITY
          ? simulation.pickRandom(SAMPLE_DEFECTS)
          : undefined;
      runSampleInspection(simulation, {
        boatId,
        templateId: chooseTemplateId(inspectionNumber),
        defect: finalDefect ?? defect,
      });
    }
    const photoCount =
      history.photoCount + Object.keys(simulation.getState().photos).length;
    addComponentPhotos(simulation, boatId, targetPhotoCount - photoCount);
    moveRecordsToHistory(simulation, history);
  });
};

interface SampleOptions {
  seed: number;
  /** 1 gives 150 inspections, about 600 readings and 300 photo records. */
  scale: number;
  today: Date;
}

/** Two boats with eight years of history, recorded through the app's own thunks. */
export const createSampleDatabase = ({
  seed,
  scale,
  today,
}: SampleOptions): Database => {
  const start = subYears(today, HISTORY_YEARS);
  const dateCount = INSPECTIONS_PER_BOAT * scale;
  const intervalMs =
    (subDays(today, 3).getTime() - start.getTime()) / dateCount;
  const dates = Array.from(
    {length: dateCount},
    (_, index) => new Date(start.getTime() + (index + 1) * intervalMs),
  );
  const simulation = createSimulation(seed, start);
  const history = createHistory();

  for (const {plan, details, insurerAgeLimitYears} of listSampleBoats(today)) {
    simulation.now = start;
    const boatId = simulation.dispatch(createBoat(plan));
    simulation.dispatch(saveBoatDetails(boatId, details, insurerAgeLimitYears));
    simulateHistory(simulation, history, boatId, dates);
  }

  const state = {
    ...simulation.getState(),
    ...history.tables,
    ...createSampleParts(simulation),
  };
  return createDatabase(tableName => listRecords(state, tableName));
};
