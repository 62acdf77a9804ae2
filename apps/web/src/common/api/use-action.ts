import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { toast } from 'sonner';
import { refetchQueries } from './client';
import { type ErrorMessages, getErrorText } from './error-text';

export interface ActionOptions<Input, Result> {
  /** Sends the change, as in `api.http.POST(...)`. */
  sendRequest: (input: Input) => Promise<Result>;
  successMessage?: string;
  onSuccess?: (result: Result) => void;
  errorMessages?: ErrorMessages;
  /** False for a request that changes nothing on the page. */
  shouldRefetch?: boolean;
}

/**
 * A change to server data. The page's queries are refetched afterwards, and a failure is shown in
 * a toast unless the caller shows it (`isErrorInline`).
 */
export function useAction<Input = void, Result = unknown>({
  sendRequest,
  successMessage,
  onSuccess,
  errorMessages,
  shouldRefetch = true,
  isErrorInline = false,
}: ActionOptions<Input, Result> & { isErrorInline?: boolean }): UseMutationResult<
  Result,
  Error,
  Input
> {
  return useMutation({
    mutationFn: (input) => sendRequest(input),
    onSuccess: (result) => {
      if (successMessage) toast.success(successMessage);
      onSuccess?.(result);
    },
    onError: (error) => {
      if (!isErrorInline) toast.error(getErrorText(error, errorMessages));
    },
    onSettled: () => {
      if (shouldRefetch) void refetchQueries();
    },
  });
}
