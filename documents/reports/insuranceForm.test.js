import {saveInsurerForm} from '../../store/inspections/insurerForms';
import {setBoatDetails} from '../../testing/boats';
import {createInspectionFixture} from '../../testing/inspectionFixture';
import {
  createDefectAnswer,
  runInspection,
  unwrapResult,
} from '../../testing/inspections';
import {
  getInspectionDocument,
  getReportText,
  INSURER_FORM_DRAFT,
} from '../../testing/reports';

const runOwnersForm = async () => {
  const {store, boatId, portId} = await createInspectionFixture();
  setBoatDetails(store, boatId, {policyNumber: 'HM-22'});
  const id = runInspection(store, {
    boatId,
    templateId: unwrapResult(
      store.dispatch(saveInsurerForm(INSURER_FORM_DRAFT)),
    ),
    answers: {
      wires: createDefectAnswer(portId, 'fail'),
      mast: {rating: 'notChecked'},
    },
  });
  return {...getReportText(store, id), ...getInspectionDocument(store, id)};
};

test.each([
  [
    'title and insurer',
    'Rig Condition Form RC-2 | Petrel | Standing rigging inspection for Harbour Mutual',
  ],
  ['policy', 'Insurer | Harbour Mutual | Policy number | HM-22'],
  [
    'section and rating words',
    '1 Standing rigging | Item | Sound | Monitor | Renew | N/A | Not checked',
  ],
  ['item number', '1.1 Lower shrouds free of broken strands | Renew'],
  ['defects', 'Defects | Finding 1: Port D1F (forward lower) | Renew'],
  ['areas not seen', 'Areas not seen | Not checked: 2.1 Mast in column.'],
  [
    'declaration',
    'I declare that these answers are true. | Inspector’s signature',
  ],
])("an owner's form prints its %s", async (_name, expectedText) => {
  const {body} = await runOwnersForm();

  expect(body).toContain(expectedText);
});

test('each row ticks the column of its own rating', async () => {
  const {blocks} = await runOwnersForm();

  const tickedOptions = blocks
    .filter(({columns}) => columns?.[1].options)
    .flatMap(({columns, rows}) =>
      rows.map(cells => columns[1].options[cells[1].optionIndex]),
    );

  expect(tickedOptions).toEqual(['Renew', 'Sound', 'Not checked']);
});

test('the bundled form names no insurer', async () => {
  const {store, boatId} = await createInspectionFixture();

  const id = runInspection(store, {boatId, templateId: 'insurance'});

  expect(getReportText(store, id).body).toContain('Insurer | Not recorded');
});
