import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../hooks/useServices';
import { ToastActionsContext } from '../hooks/useToast';
import { joinSpokenLabel } from '../utils/descriptions';
import { describeError } from '../utils/error-messages';
import { Toast } from './Toast';

const TOAST_DURATION_MS = 4500;
const ACTION_TOAST_DURATION_MS = 10_000;

const CurrentToastContext = createContext(null);

export function ToastProvider({ children }) {
  const { haptics } = useServices().device;
  const [currentToast, setCurrentToast] = useState(null);

  const toastActions = useMemo(() => {
    function showToast(toast) {
      setCurrentToast(toast);
      if (toast.isError) haptics.playError();
      else haptics.playSuccess();
      AccessibilityInfo.announceForAccessibility(joinSpokenLabel(toast.title, toast.message));
      return toast;
    }

    function showErrorToast(error, retryAction) {
      const canRetry = retryAction && error.isRetryable !== false;
      const action = canRetry ? { label: 'Retry', onPress: retryAction } : undefined;
      return showToast({ ...describeError(error), isError: true, action });
    }

    function hideToast(toast) {
      setCurrentToast((shownToast) => (shownToast === toast ? null : shownToast));
    }

    return { showToast, showErrorToast, hideToast };
  }, [haptics]);

  useEffect(() => {
    if (!currentToast) return undefined;

    const durationMs = currentToast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(() => setCurrentToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [currentToast]);

  return (
    <ToastActionsContext value={toastActions}>
      <CurrentToastContext value={currentToast}>{children}</CurrentToastContext>
    </ToastActionsContext>
  );
}

/** Draws the toast inside the focused screen, so that it is above a modal screen on iOS too. */
export function ToastOutlet() {
  const toast = use(CurrentToastContext);
  const isFocused = useIsFocused();
  return toast && isFocused ? <Toast key={toast.title} toast={toast} /> : null;
}
