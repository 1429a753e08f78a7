import { createContext, useCallback, useContext, useEffect, useState } from 'react';

import { useServices } from './useServices';

const TOAST_DURATION_MS = 5000;

const ToastContext = createContext(null);
const ShowToastContext = createContext(null);

/** Provides the latest toast for `TOAST_DURATION_MS`, and announces it to screen readers. */
export function ToastProvider({ children }) {
  const { accessibility } = useServices();
  const [toast, setToast] = useState(null);
  const showToast = useCallback((message, tone = 'warning') => setToast({ message, tone }), []);

  useEffect(() => {
    if (!toast) return undefined;
    accessibility.announceText(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [accessibility, toast]);

  return (
    <ShowToastContext value={showToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </ShowToastContext>
  );
}

/** Returns `showToast(message, tone)`. `tone` is 'warning' (the default) or 'accent'. */
export function useShowToast() {
  return useContext(ShowToastContext);
}

/** Returns the current `{ message, tone }`, or null. */
export function useToast() {
  return useContext(ToastContext);
}
