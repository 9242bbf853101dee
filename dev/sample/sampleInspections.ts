import {BUNDLED_TEMPLATES} from '../../content/checklists';
import {listApplicableComponents} from '../../domain/componentKinds';
import {isDefect} from '../../domain/condition';
import {RATINGS_BY_SCHEME} from '../../domain/inspections/ratings';
import type {BundledTemplateId} from '../../domain/records/checklist';
import type {Id} from '../../domain/records/common';
import type {ComponentKind} from '../../domain/records/component';
import {completeInspection} from '../../store/inspections/completeInspection';
import {
  answerItem,
  saveInspectionDetails,
  saveItemNote,
} from '../../store/inspections/editInspection';
import {startInspection} from '../../store/inspections/startInspection';
import {saveItemTensions} from '../../store/tension/inspectionTensions';
import {addSamplePhoto} from './samplePhotos';
import {measureShrouds, SAMPLE_GAUGE} from './sampleTensions';
import {requireSuccess, type Simulation} from './simulation';

interface SampleDefect {
  kind: ComponentKind;
  condition: 'fair' | 'poor';
  note: string;
}

export const STAINED_SWAGE: SampleDefect = {
  kind: 'swage',
  condition: 'fair',
  note: 'Rust stain at the mouth. No crack under the loupe.',
};
export const CRACKED_SWAGE: SampleDefect = {
  kind: 'swage',
  condition: 'poor',
  note: 'Lengthwise hairline crack on the outboard face.',
};

export const SAMPLE_DEFECTS: SampleDefect[] = [
  STAINED_SWAGE,
  CRACKED_SWAGE,
  {
    kind: 'turnbuckle',
    condition: 'fair',
    note: 'Threads dry and stiff to turn.',
  },
  {
    kind: 'toggle',
    condition: 'fair',
    note: 'Does not swing freely. Salt in the jaw.',
  },
  {
    kind: 'chainplate',
    condition: 'fair',
    note: 'Sealant lifting on the aft edge of the cover plate.',
  },
  {
    kind: 'lower',
    condition: 'fair',
    note: 'Polished patch where the genoa sheet rubs.',
  },
];

interface SampleInspection {
  boatId: Id;
  templateId: BundledTemplateId;
  defect?: SampleDefect;
}

export const runSampleInspection = (
  simulation: Simulation,
  {boatId, templateId, defect}: SampleInspection,
): void => {
  const {dispatch, getState, listComponents, pickRandom} = simulation;
  const {items, ratingScheme} = BUNDLED_TEMPLATES[templateId];
  const ratings = RATINGS_BY_SCHEME[ratingScheme];
  const inspectionId = requireSuccess(
    dispatch(startInspection({boatId, templateId})),
  );
  const defective =
    defect &&
    pickRandom(
      listComponents(boatId).filter(
        ({id, kind}) =>
          kind === defect.kind &&
          !isDefect(getState().latestRatings[id]?.rating),
      ),
    );
  const defectItem =
    defective &&
    items.find(item => listApplicableComponents(item, [defective]).length > 0);

  for (const item of items) {
    const page = {inspectionId, itemId: item.id};
    if (item.measurement === 'tension') {
      const textByComponentId = Object.fromEntries(
        measureShrouds(simulation, boatId).map(({componentId, value}) => [
          componentId,
          String(value),
        ]),
      );
      requireSuccess(
        dispatch(
          saveItemTensions({
            ...page,
            ...SAMPLE_GAUGE,
            retuned: false,
            textByComponentId,
          }),
        ),
      );
    }
    if (defect && defective && item === defectItem) {
      const rating = ratings[defect.condition];
      requireSuccess(
        dispatch(
          answerItem({
            ...page,
            rating,
            componentRatings: [{componentId: defective.id, rating}],
            coversRemaining: true,
          }),
        ),
      );
      requireSuccess(dispatch(saveItemNote({...page, note: defect.note})));
      addSamplePhoto(simulation, {boatId, ...page}, 'As found');
    } else {
      const isForOtherMaterial =
        item.materials && !item.materials.includes('wire1x19');
      const rating = isForOtherMaterial ? 'na' : ratings.good;
      requireSuccess(dispatch(answerItem({...page, rating})));
    }
  }

  const method =
    templateId === 'annual' || templateId === 'insurance'
      ? 'aloft'
      : 'fromDeck';
  requireSuccess(dispatch(saveInspectionDetails(inspectionId, {method})));
  requireSuccess(dispatch(completeInspection(inspectionId)));
};
