import type {Device} from '../device/ports/device';
import {parseFaultName, type FaultName} from './faults';

/** For journeys and the browser's console. */
interface PreviewControls {
  device: Device;
  setFault: (name: string, isEnabled: boolean) => void;
}

declare global {
  interface Window {
    preview: PreviewControls;
  }
}

export const exposePreviewControls = (
  device: Device,
  faults: Set<FaultName>,
): void => {
  window.preview = {
    device,
    setFault: (name, isEnabled) => {
      if (isEnabled) {
        faults.add(parseFaultName(name));
      } else {
        faults.delete(parseFaultName(name));
      }
    },
  };
};
