const {fillSetup, tapInSwitcher} = require('./boats');
const {getRow, tapButton} = require('./controls');
const {
  finishInspection,
  jumpToItem,
  rateItem,
  startChecklist,
} = require('./inspections');
const {pasteForm} = require('./insurerForms');

const TAB_NAMES = ['Rig', 'Inspect', 'History', 'Learn', 'Parts'];
const MAX_ROW_COUNT = 256;

const readTable = (page, tableName) =>
  page.evaluate(
    async keys => {
      const rows = await window.preview.device.storage.getMany(keys);
      return Object.values(rows).flatMap(row => JSON.parse(row ?? '[]'));
    },
    Array.from({length: MAX_ROW_COUNT}, (_, index) => `${tableName}/${index}`),
  );

/** Resolves to the id of one record of each kind in the `usual` sample. */
const readSampleIds = async page => {
  const findId = async (tableName, predicate) =>
    (await readTable(page, tableName)).find(predicate).id;
  const boatId = await findId('boats', boat => boat.name === 'Kestrel');
  const isOnBoat = record => record.boatId === boatId;
  return {
    boatId,
    componentId: await findId(
      'components',
      component =>
        isOnBoat(component) &&
        component.kind === 'capShroud' &&
        component.status === 'active',
    ),
    inspectionId: await findId('inspections', isOnBoat),
    photoId: await findId('photos', isOnBoat),
    quoteId: await findId('quotes', isOnBoat),
  };
};

const listScreenParams = ({
  boatId,
  componentId,
  inspectionId,
  photoId,
  quoteId,
}) => ({
  About: {},
  Article: {articleId: 'failureModes'},
  BackupExport: {},
  BackupImport: {source: {localCopyFileName: 'missing.zip'}},
  BoatDeletion: {boatId},
  BoatDetails: {boatId},
  BoatSetup: {boatId},
  BoatSwitcher: {},
  ComponentDetail: {componentId},
  ComponentForm: {componentId},
  Correction: {inspectionId},
  DataExport: {},
  Due: {boatId},
  DueList: {boatId, title: 'Due soon', recordIds: [componentId]},
  Estimate: {quoteId},
  GaugePoints: {boatId},
  GaugePointsForm: {boatId},
  HaulOutComparison: {boatId},
  InstallDates: {boatId},
  OrphanPhotos: {},
  PartForm: {},
  PartPicker: {quoteId},
  PhotoCaption: {photoId},
  PhotoGallery: {photoIds: [photoId]},
  PhotoMarkup: {photoId},
  PhotoViewer: {photoId},
  QuickRate: {componentId},
  QuoteCurrency: {quoteId},
  QuoteEditor: {quoteId},
  QuoteLineForm: {quoteId, isByLength: true},
  QuoteReplacements: {boatId},
  Replace: {boatId},
  Report: {inspectionId},
  RetiredComponents: {boatId},
  RigSummary: {boatId},
  Settings: {},
  TensionForm: {componentId},
  TensionReadings: {componentId},
  TensionSheet: {boatId},
  ThenAndNow: {componentId},
});

const openTab = (page, tabName) =>
  page.evaluate(
    name => window.preview.device.navigation.openTab(name),
    tabName,
  );

const openScreen = (page, name, params) =>
  page.evaluate(
    args => window.preview.device.navigation.openScreen(...args),
    [name, params],
  );

const openSetupReview = async page => {
  await tapInSwitcher(page, 'Add a boat');
  await fillSetup(page);
};

/** Resumes the inspection that an earlier step left open, or starts one. */
const openRunner = async page => {
  await openTab(page, 'Inspect');
  await getRow(page, /^Resume|^Pre-Sail/)
    .first()
    .tap();
};

// The params of these screens hold a callback, or a record that the sample lacks.
const STEPS_BY_SCREEN_NAME = {
  BoatFinding: async page => {
    await startChecklist(page);
    await jumpToItem(page, 'Gooseneck');
    await rateItem(page, 'Fair');
    await finishInspection(page);
    await openTab(page, 'Rig');
    await getRow(page, 'open findings').tap();
    await getRow(page, 'Gooseneck').tap();
  },
  ChoiceSheet: async (page, {componentId}) => {
    await openScreen(page, 'ComponentDetail', {componentId});
    await tapButton(page, 'Add photo');
  },
  CustomComponentForm: async page => {
    await openSetupReview(page);
    await tapButton(page, 'Add component');
  },
  InsurerForm: page => pasteForm(page),
  InsurerFormDetails: async page => {
    await pasteForm(page);
    await getRow(page, 'Edit details').tap();
  },
  InsurerFormItem: async page => {
    await pasteForm(page);
    await tapButton(page, 'Add item');
  },
  OptionPicker: async (page, {inspectionId}) => {
    await openScreen(page, 'Correction', {inspectionId});
    await getRow(page, 'Item:').tap();
  },
  PlannedComponentForm: async page => {
    await openSetupReview(page);
    await tapButton(page, 'Edit Port V1 (cap shroud)');
  },
  Runner: async page => {
    await openRunner(page);
    await rateItem(page, 'Poor');
  },
  RunnerItems: async page => {
    await openRunner(page);
    await getRow(page, 'all items').tap();
  },
};

/** Starts anywhere in the `usual` sample. `name` is a key in app/screens. */
const showScreen = async (page, name, sampleIds) => {
  const params = listScreenParams(sampleIds)[name];
  await openTab(page, 'Rig');
  if (TAB_NAMES.includes(name)) {
    await openTab(page, name);
  } else if (params) {
    await openScreen(page, name, params);
  } else if (STEPS_BY_SCREEN_NAME[name]) {
    await STEPS_BY_SCREEN_NAME[name](page, sampleIds);
  } else {
    throw new Error(
      `Screen "${name}" has no params or steps in ${__filename}.`,
    );
  }
};

module.exports = {readSampleIds, showScreen};
