import {createFakePhone} from '../testing/native/fakePhone';
import {launchApp} from '../testing/native/launchApp';

// With a cold cache, the first launch transforms every module of the app.
jest.setTimeout(240_000);

jest.mock('../views/rig/RigTab', () => ({
  RigTab: () => {
    throw new Error('Injected render error');
  },
}));

let phone;
let app;

beforeEach(async () => {
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  phone = createFakePhone('android');
  app = await launchApp(phone);
  await app.findByRole('heading', 'This screen stopped working');
});

afterEach(() => app.kill());

test('another tab works after a screen crashes', async () => {
  await app.pressBarButton('InspectTab');
  await app.pressByRole('button', 'Add your first boat');
  expect(app.getTopScreen().getByLabelText('Boat name')).toBeOnTheScreen();
});

test('a crashed screen leads to a backup', async () => {
  await app.pressByRole('button', 'Export backup');
  await app.pressByRole('button', 'Save backup');
  await app.waitFor(() => expect(phone.savedFiles).toHaveLength(1));
});
