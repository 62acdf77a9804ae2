import { useToast } from '@serambi/ui-mobile';
import { useMutation } from '@tanstack/react-query';
import { useErrorText } from '../../../common/i18n/error-text';

interface DialogRequest {
  submit(): void;
  isPending: boolean;
  errorText: string | null;
}

/** A request that closes its dialog with a toast, or fails and leaves it open with the reason. */
export function useDialogRequest(
  sendRequest: () => Promise<unknown>,
  successMessage: string,
  onClose: () => void,
): DialogRequest {
  const { showToast } = useToast();
  const getErrorText = useErrorText('passes');
  const { mutate, isPending, error } = useMutation({
    mutationFn: sendRequest,
    onSuccess() {
      showToast({ message: successMessage });
      onClose();
    },
  });
  return { submit: mutate, isPending, errorText: error && getErrorText(error) };
}
