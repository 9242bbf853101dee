import {createContext, useContext} from 'react';
import type {Device} from '../device/ports/device';
import type {Formatter} from '../i18n/formatter';
import type {Toast, ToastStore} from './toasts';

export interface Services {
  device: Device;
  formatter: Formatter;
  toasts: ToastStore;
}

export const ServicesContext = createContext<Services | undefined>(undefined);

export const useServices = (): Services => {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error(
      'useServices was called outside a ServicesContext provider.',
    );
  }
  return services;
};

export const useDevice = (): Device => useServices().device;

export const useFormatter = (): Formatter => useServices().formatter;

export const useShowToast = (): ((toast: Toast) => void) =>
  useServices().toasts.setToast;
