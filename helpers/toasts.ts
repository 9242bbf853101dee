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

const TOAST_DURATION_MS = 8000;

export const createToastStore = (): ToastStore => {
  const listeners = new Set<() => void>();
  let currentToast: Toast | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const setToast = (toast: Toast | undefined): void => {
    clearTimeout(timer);
    timer = toast && setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    currentToast = toast;
    listeners.forEach(listener => listener());
  };

  return {
    getToast: () => currentToast,
    setToast,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
