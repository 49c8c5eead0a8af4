import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

/** A mutation whose `signal` aborts when the component unmounts or the task starts again. */
export function useCancellableTask<Input = void>(
  runTask: (signal: AbortSignal, input: Input) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return useMutation({
    mutationFn: (input: Input) => {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      return runTask(controllerRef.current.signal, input);
    },
  });
}
