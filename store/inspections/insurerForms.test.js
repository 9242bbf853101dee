import {addBoat} from '../../testing/boats';
import {openInspection, runInspection} from '../../testing/inspections';
import {createTestStore} from '../../testing/testStore';
import {selectInspectionTemplate} from './checklistSnapshots';
import {
  insurerFormDeleted,
  saveInsurerForm,
  selectInsurerForms,
  selectTemplate,
} from './insurerForms';

const createDraft = (titles = ['Swages']) => ({
  insurerName: 'Harbour Mutual',
  name: 'Rig report',
  ratingLabels: {pass: 'Sound', attention: 'Monitor', fail: 'Defective'},
  declaration: 'This is a true record.',
  items: titles.map((title, index) => ({
    id: `item${index}`,
    section: '',
    number: '',
    title,
    appliesTo: ['swage'],
  })),
});

const createStoreWithForm = async () => {
  const testStore = await createTestStore();
  const boatId = addBoat(testStore.store).boat.id;
  const formId = testStore.dispatch(saveInsurerForm(createDraft())).value;
  return {...testStore, boatId, formId};
};

test('a saved form is a three-state template after a restart', async () => {
  const {device, formId, saveChanges} = await createStoreWithForm();
  await saveChanges();
  const {getState} = await createTestStore({device});
  expect(selectTemplate(getState(), formId)).toMatchObject({
    ratingScheme: 'threeState',
    insurerWording: {insurerName: 'Harbour Mutual'},
    items: [{title: 'Swages', appliesTo: ['swage']}],
  });
});

test('saving with a form id replaces that form', async () => {
  const {dispatch, getState, formId} = await createStoreWithForm();
  dispatch(saveInsurerForm(createDraft(['Tangs']), formId));
  expect(selectInsurerForms(getState())).toMatchObject([
    {id: formId, items: [{title: 'Tangs'}]},
  ]);
});

test.each([
  ['noItems', []],
  ['tooManyItems', Array(301).fill('Swages')],
  ['itemTooLong', ['x'.repeat(1001)]],
])('refuses a draft with error %s', async (error, titles) => {
  const {dispatch, getState} = await createTestStore();
  expect(dispatch(saveInsurerForm(createDraft(titles)))).toEqual({
    ok: false,
    error,
  });
  expect(selectInsurerForms(getState())).toEqual([]);
});

test('editing a form leaves a completed inspection in its original wording', async () => {
  const {store, boatId, formId} = await createStoreWithForm();
  const inspectionId = runInspection(store, {boatId, templateId: formId});
  store.dispatch(saveInsurerForm(createDraft(['Tangs']), formId));
  expect(
    selectInspectionTemplate(store.getState(), inspectionId).items,
  ).toMatchObject([{title: 'Swages'}]);
});

test('deleting a form leaves an open inspection its items', async () => {
  const {store, boatId, formId} = await createStoreWithForm();
  const inspectionId = openInspection(store, {boatId, templateId: formId});
  store.dispatch(insurerFormDeleted(formId));
  expect(
    selectInspectionTemplate(store.getState(), inspectionId).items,
  ).toMatchObject([{title: 'Swages'}]);
});
