import { useMutation } from '@tanstack/react-query';
import { useToast } from './useToast';

/** A one-tap write that needs the server. A failure shows a toast, with a retry when one can help. */
export function useOnlineMutation({ onError, ...options }) {
  const { showErrorToast } = useToast();
  const mutation = useMutation({
    ...options,
    onError(error, variables, ...otherArguments) {
      onError?.(error, variables, ...otherArguments);
      showErrorToast(error, () => mutation.mutate(variables));
    },
  });
  return mutation;
}
