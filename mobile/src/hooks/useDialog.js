import { createContext, use } from 'react';

export const DialogContext = createContext(null);

/**
 * Returns `showConfirmation({ title, message, confirmLabel, cancelLabel, isDestructive, onConfirm })`
 * and `showMenu({ title, actions })`, where an action is `{ icon, label, isDestructive, onPress }`.
 */
export function useDialog() {
  return use(DialogContext);
}
