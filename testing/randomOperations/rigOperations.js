import {editBoat} from '../../store/rig/boatEditing';
import {setBoatArchived} from '../../store/rig/boats';
import {
  replaceComponents,
  setInstallDates,
} from '../../store/rig/componentEditing';
import {addCorrection} from '../../store/inspections/corrections';
import {saveDiameterText} from '../../store/tension/diameters';
import {saveCalibration} from '../../store/tension/gaugeCalibrations';
import {startInspection} from '../../store/inspections/startInspection';
import {
  insurerFormDeleted,
  saveInsurerForm,
} from '../../store/inspections/insurerForms';
import {addPhoto} from '../../store/photos/photoEditing';
import {selectRig} from '../../store/rig/rig';
import {settingsChanged} from '../../store/settings';
import {sheetDraftChanged} from '../../store/tension/tensionDrafts';
import {saveTensionSheet} from '../../store/tension/tensionEditing';
import {createBoatPlan} from '../boats';
import {markPhoto} from '../photos';
import {INSURER_FORM_DRAFT} from '../reports';
import {CALIBRATION} from '../tension';
import {pickComponent, pickItem, pickPage, pickRecord} from './targets';

const pickFitting = operation => {
  const {id} = pickComponent(operation);
  const {components} = selectRig(operation.store.getState(), operation.boatId);
  return components.find(({stayId}) => stayId === id);
};

const createSheetOptions = ({boatId, flag}) => ({
  boatId,
  gaugeName: flag ? CALIBRATION.gaugeName : '',
  retuned: flag,
});

export const RIG_OPERATIONS = {
  changeRigType: ({boatId, index, flag, reason, text}) =>
    editBoat(
      boatId,
      createBoatPlan({
        name: `Petrel ${text}`,
        rigType: pickItem(['sloop', 'ketch', 'schooner', 'cutter'], index),
        inclusionByKey: {'main/intermediate/port/swage': flag},
      }),
      reason,
    ),
  archiveBoat: ({boatId, flag}) => setBoatArchived(boatId, flag),
  setInstallDate: operation =>
    setInstallDates(operation.boatId, [pickComponent(operation).id], {
      date: `${2012 + operation.itemIndex}-01-01`,
      precision: 'year',
    }),
  setWarningYears: ({itemIndex}) => settingsChanged({warningYears: itemIndex}),
  replaceFitting: operation =>
    replaceComponents(operation.boatId, {
      componentIds: [pickFitting(operation).id],
      note: operation.text,
    }),
  addFittingPhoto: operation =>
    addPhoto(
      {boatId: operation.boatId, componentId: pickFitting(operation).id},
      'camera',
    ),
  markPhoto: operation => () => {
    const photo = pickRecord(operation, 'photos');
    return photo && markPhoto(operation.store, photo.id);
  },
  measureDiameter: operation =>
    saveDiameterText({
      ...pickPage(operation).key,
      componentId: pickComponent(operation).id,
      text: pickItem(
        ['8', '7,9', '5/16', '7.8 mm', '', '5/'],
        operation.itemIndex,
      ),
      unitSystem: 'metric',
    }),
  typeOnSheet: operation =>
    sheetDraftChanged({
      ...createSheetOptions(operation),
      unit: 'gauge',
      dateText: operation.text,
      textByComponentId: {[pickComponent(operation).id]: operation.text},
    }),
  saveBackdatedSheet: operation =>
    saveTensionSheet({
      ...createSheetOptions(operation),
      date: '2027-03-10',
      tensions: [
        {componentId: pickComponent(operation).id, value: 28, unit: 'gauge'},
      ],
    }),
  markReadingMistaken: operation => {
    const reading = pickRecord(operation, 'tensionReadings');
    return addCorrection({
      inspectionId: reading?.inspectionId,
      note: operation.text,
      mistakenReadingIds: [reading?.id],
    });
  },
  saveCalibration: operation =>
    saveCalibration({...CALIBRATION, stayIds: [pickComponent(operation).id]}),
  saveInsurerForm: operation =>
    saveInsurerForm(
      {
        ...INSURER_FORM_DRAFT,
        items: [
          {
            ...INSURER_FORM_DRAFT.items[0],
            id: 'shrouds',
            title: operation.text,
          },
        ],
      },
      pickRecord(operation, 'insurerForms')?.id,
    ),
  startInsurerForm: operation =>
    startInspection({
      boatId: operation.boatId,
      templateId: pickRecord(operation, 'insurerForms')?.id,
    }),
  deleteInsurerForm: operation =>
    insurerFormDeleted(pickRecord(operation, 'insurerForms')?.id),
};
