export interface Toast {
  text: string;
  action?: {label: string; onPress: () => void};
}

/** Shared by all React roots, so a toast outlives the screen that showed it. */
export interface ToastStore {
  getToast: () => Toast | undefined;
  setToast: (toast: Toast | undefined) => void;
  subscribe: (listener: () => void) => () => void;
}

export const createToastStore = (): ToastStore => {
  const listeners = new Set<() => void>();
  let currentToast: Toast | undefined;
  return {
    getToast: () => currentToast,
    setToast: toast => {
      currentToast = toast;
      listeners.forEach(listener => listener());
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
