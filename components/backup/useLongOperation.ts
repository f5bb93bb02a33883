import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/components/services/servicesContext';
import type { OperationOptions } from '@/lib/backup/progress';

export interface LongOperation {
  /** The progress of the current run, from 0 to 1. */
  fraction: number;
  /** Resolves to null when a cancellation ended `operation`. */
  run<Result>(operation: (options: OperationOptions) => Promise<Result>): Promise<Result | null>;
  cancel(): void;
}

/** Tracks progress, and keeps the screen on, because a locked phone suspends the operation. */
export function useLongOperation(): LongOperation {
  const { keepAwake, logError } = useServices();
  const [fraction, setFraction] = useState(0);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const logKeepAwakeError = (error: unknown): void => logError('keepAwake failed', error);

  return {
    fraction,
    cancel: () => controllerRef.current?.abort(),
    async run(operation) {
      const controller = new AbortController();
      controllerRef.current = controller;
      setFraction(0);
      await keepAwake.activate().catch(logKeepAwakeError);
      try {
        return await operation({ signal: controller.signal, onProgress: setFraction });
      } catch (error) {
        if (controller.signal.aborted) return null;
        throw error;
      } finally {
        await keepAwake.deactivate().catch(logKeepAwakeError);
      }
    },
  };
}
