import { useRef, useState } from 'react';

import { getUserMessage, type ErrorCode } from '@/lib/errors/appError';

export interface AsyncAction<Parameters extends unknown[]> {
  /** Never rejects. A call made while the action runs is ignored, so a double tap acts once. */
  run(...parameters: Parameters): Promise<void>;
  isRunning: boolean;
  /** The user's text for the last failure, until the next run. */
  errorMessage: string | null;
}

export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
  fallbackErrorCode: ErrorCode,
): AsyncAction<Parameters> {
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isRunningRef = useRef(false);

  async function run(...parameters: Parameters): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(null);
    try {
      await action(...parameters);
    } catch (error) {
      setErrorMessage(getUserMessage(error, fallbackErrorCode));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning, errorMessage };
}
