import { createContext, use } from 'react';

export const ToastActionsContext = createContext(null);

/**
 * Returns `showToast({ title, message, icon, badgeText, action })`,
 * `showErrorToast(error, retryAction)` and `hideToast(toast)`. Both show functions return the toast.
 */
export function useToast() {
  return use(ToastActionsContext);
}
