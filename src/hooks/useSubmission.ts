import {useRef, useState} from 'react';
import {getErrorMessage} from '../stores/errorMessage';

interface Submission {
  /** User-facing reason why the last operation failed. */
  errorMessage: string | null;
  setErrorMessage(message: string | null): void;
  /** Runs `operation` unless another is in progress. Never rejects. */
  submitOperation(operation: () => Promise<void>): Promise<void>;
}

/** Tracks a form's asynchronous operation, and calls `onSuccess` when it succeeds. */
export function useSubmission(onSuccess: () => void): Submission {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isPending = useRef(false);

  async function submitOperation(
    operation: () => Promise<void>,
  ): Promise<void> {
    if (isPending.current) {
      return;
    }
    isPending.current = true;
    setErrorMessage(null);
    try {
      await operation();
      onSuccess();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      isPending.current = false;
    }
  }

  return {errorMessage, setErrorMessage, submitOperation};
}
