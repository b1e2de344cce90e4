import { hashKey, useMutation, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef } from 'react';
import { hasErrorCode } from '@/lib/requestError';
import { showErrorSnackbar } from '@/store/snackbar';

interface WriteOptions<Input, Result> {
  send: (input: Input, idempotencyKey: string) => Promise<Result>;
  /** Refetched after a success, and after a failure too: a refusal means stale data and a timeout can hide a commit. */
  invalidates?: QueryKey[];
  onSuccess?: (result: Result, input: Input) => unknown;
  onError?: (error: Error, input: Input) => void;
}

export interface Write<Input = void, Result = unknown> {
  /** Ignored while an earlier call is pending. */
  submit: (input: Input) => void;
  /** Submits the last input again. */
  retry: () => void;
  reset: () => void;
  isPending: boolean;
  pendingInput: Input | undefined;
  error: Error | null;
  result: Result | undefined;
}

/** Runs a request that the user triggers. The same input keeps its idempotency key until it has succeeded. */
export function useWrite<Input = void, Result = unknown>({
  send,
  invalidates = [],
  onSuccess,
  onError,
}: WriteOptions<Input, Result>): Write<Input, Result> {
  const queryClient = useQueryClient();
  const lastAttemptRef = useRef<{ inputHash: string; idempotencyKey: string }>(null);
  // mutation.isPending changes one render late, which a double tap can precede.
  const isPendingRef = useRef(false);
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const mutation = useMutation({
    mutationFn: async (input: Input) => {
      const inputHash = hashKey([input]);
      if (lastAttemptRef.current?.inputHash !== inputHash) {
        lastAttemptRef.current = { inputHash, idempotencyKey: randomUUID() };
      }
      const result = await send(input, lastAttemptRef.current.idempotencyKey);
      lastAttemptRef.current = null;
      return result;
    },
    onSuccess: (result, input) => onSuccess?.(result, input),
    onError: (error, input) => {
      if (hasErrorCode(error, 'session_changed', 'unauthenticated')) {
        return;
      }
      if (isMountedRef.current) {
        onError?.(error, input);
      } else {
        // The screen that would have shown the error is closed.
        showErrorSnackbar(error);
      }
    },
    onSettled: () => {
      isPendingRef.current = false;
      invalidates.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));
    },
  });

  function submit(input: Input): void {
    if (!isPendingRef.current) {
      isPendingRef.current = true;
      mutation.mutate(input);
    }
  }

  return {
    submit,
    retry: () => submit(mutation.variables as Input),
    reset: mutation.reset,
    isPending: mutation.isPending,
    pendingInput: mutation.isPending ? mutation.variables : undefined,
    error: mutation.error,
    result: mutation.data,
  };
}
