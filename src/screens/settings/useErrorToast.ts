import {useCallback} from 'react';
import {getErrorMessage} from '../../stores/errorMessage';
import {useToast} from '../../ui/Toast';

/** Returns a rejection handler that shows the error's message as a toast. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return useCallback(error => showToast(getErrorMessage(error)), [showToast]);
}
