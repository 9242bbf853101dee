import Papa from 'papaparse';
import {createFormatter} from '../../i18n/formatter';
import {saveExport} from '../../testing/backups';
import {addBoat} from '../../testing/boats';
import {rateComponent, runInspection} from '../../testing/inspections';
import {createPopulatedStore} from '../../testing/populatedStore';
import {createTestStore} from '../../testing/testStore';
import {exportCsv} from './exportCsv';

const exportText = async (app, name, region = {}) => {
  const formatter = createFormatter({...app.device.region, ...region});
  const content = await saveExport(app, options =>
    exportCsv(name, formatter, options),
  );
  return content.toString();
};

const exportRows = async (app, name) =>
  Papa.parse(await exportText(app, name), {header: true, skipEmptyLines: true})
    .data;

const STAY_NAME = 'Port D1F (forward lower)';

test('a component row has its age and latest rating', async () => {
  const rows = await exportRows(await createPopulatedStore(), 'components');
  expect(rows.find(row => row.Component === STAY_NAME)).toMatchObject({
    Boat: 'Måke',
    'Install date': '2016-06-15',
    'Years left': '2',
    'Latest rating': 'Fail',
    Checklist: 'Rig declaration',
  });
});

test('results have a row for a component defect and one for a boat defect', async () => {
  const rows = await exportRows(await createPopulatedStore(), 'results');
  expect(rows.filter(row => row.Checklist === 'Rig declaration')).toMatchObject(
    [
      {
        Item: 'Wires',
        Component: STAY_NAME,
        Rating: 'Fail',
        Note: 'Two broken strands',
        Corrections: '2026-06-15: Seen from the deck',
      },
      {
        Item: 'Spars',
        Component: '',
        Rating: 'Attention',
        Location: 'Loose spreader',
      },
    ],
  );
});

test('results that span several chunks lose no row', async () => {
  const app = await createTestStore();
  const boatId = addBoat(app).boat.id;
  runInspection(app, {boatId, templateId: 'annual'});
  const rowCount = (await exportRows(app, 'results')).length;
  for (let index = 0; index < 4; index += 1) {
    runInspection(app, {boatId, templateId: 'annual'});
  }
  expect(await exportRows(app, 'results')).toHaveLength(5 * rowCount);
});

test('readings list tensions and diameters, oldest first', async () => {
  expect(
    await exportRows(await createPopulatedStore(), 'readings'),
  ).toMatchObject([
    {
      Date: '2026-04-01',
      Component: STAY_NAME,
      Measurement: 'Tension',
      Value: '30',
    },
    {
      Date: '2026-06-15',
      Measurement: 'Tension',
      Value: '25',
      Gauge: 'Deck gauge',
    },
    {Date: '2026-06-15', Measurement: 'Diameter', Value: '8', Unit: 'mm'},
  ]);
});

test('the file starts with a byte order mark, so accents open correctly', async () => {
  expect(await exportText(await createTestStore(), 'readings')).toMatch(
    /^\uFEFFBoat,/,
  );
});

test.each(['=1+1', '+1', '-5', '@SUM(A1)', '=1\n+2'])(
  'the note %j stays text',
  async note => {
    const app = await createTestStore();
    rateComponent(app, addBoat(app).components[0].id, 'poor', {note});
    const [row] = await exportRows(app, 'results');
    expect(row.Note).toBe(`'${note}`);
  },
);

test.each([
  ['.', ',14.5,12,-2.5,'],
  [',', ';14,5;12;-2,5;'],
])(
  'with the decimal separator "%s", numbers are written as %s',
  async (decimalSeparator, expectedText) => {
    const app = await createTestStore();
    addBoat(app, {installDate: '2011-12-15'});
    expect(await exportText(app, 'components', {decimalSeparator})).toContain(
      expectedText,
    );
  },
);
