import {createRoot} from 'react-dom/client';
import {startApp} from '../app/startApp';
import {createBrowserDevice} from './device/createBrowserDevice';
import {parseFaultName, type FaultName} from './faults';
import {createNavigation} from './navigation/createNavigation';
import {NavigationHost} from './navigation/NavigationHost';
import {exposePreviewControls} from './previewControls';
import {installSample} from './sample/installSample';

const startPreview = async (query: URLSearchParams): Promise<void> => {
  const rootElement = document.getElementById('root');
  if (!rootElement) {
    throw new Error('The page has no #root element.');
  }
  document.body.classList.toggle('large-text', query.get('text') === 'large');

  const sampleName = query.get('sample');
  const namespace = sampleName ? `stayward-sample-${sampleName}` : 'stayward';
  const faults = new Set<FaultName>();
  const navigation = createNavigation();
  const device = await createBrowserDevice(namespace, navigation, faults);
  if (sampleName) {
    await installSample(device, sampleName);
  }
  query.getAll('fault').forEach(name => faults.add(parseFaultName(name)));
  exposePreviewControls(device, faults);

  createRoot(rootElement).render(<NavigationHost navigation={navigation} />);
  startApp(device);
};

startPreview(new URLSearchParams(window.location.search));
