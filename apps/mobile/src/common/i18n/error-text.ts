import { isApiError, NetworkError } from '@serambi/api-client';
import type { FieldIssue } from '@serambi/contracts/common';
import type { i18n as I18n } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { type Namespace, namespaces } from '../../locales';
import { CameraPermissionError, UnreadablePhotoError } from '../../ports/photo-picker';

/** Translates the first of `keys` that exists, looking in `namespace` before the others. */
function translateFirstKey(
  i18n: I18n,
  namespace: Namespace,
  keys: string[],
  values: Record<string, unknown> = {},
): string {
  return i18n.t(keys, { ...values, ns: [namespace, ...namespaces], defaultValue: '' });
}

/** Uses the key `errors.<code>`, with `{{limit}}` and `{{minutes}}` until a retry is allowed. */
export function getErrorText(i18n: I18n, namespace: Namespace, error: unknown): string {
  if (error instanceof NetworkError) return i18n.t(`network.${error.reason}`);
  if (error instanceof CameraPermissionError) return i18n.t('cameraDenied');
  if (error instanceof UnreadablePhotoError) return i18n.t('errors.photo_unreadable');
  if (!isApiError(error)) return i18n.t('errors.internal_error');
  const [fieldError] = error.fieldErrors;
  if (fieldError) return getFieldErrorText(i18n, namespace, fieldError.path, fieldError);
  const minutes = Math.ceil((error.retryAfterSeconds ?? 60) / 60);
  return translateFirstKey(i18n, namespace, [`errors.${error.code}`, 'errors.internal_error'], {
    limit: error.limit,
    minutes,
  });
}

/**
 * Uses the key `fieldErrors.<field>_<code>` or else `fieldErrors.<code>`, with `{{limit}}`.
 * The first is read from `namespace` alone, because unrelated forms share field names.
 */
export function getFieldErrorText(
  i18n: I18n,
  namespace: Namespace,
  path: string,
  { code, limit }: FieldIssue,
): string {
  const [field] = path.split('.');
  const keys = [
    `${namespace}:fieldErrors.${field}_${code}`,
    `fieldErrors.${code}`,
    'fieldErrors.invalid',
  ];
  return translateFirstKey(i18n, namespace, keys, { limit });
}

/** Returns a function that turns any thrown value into a sentence for the resident. */
export function useErrorText(namespace: Namespace = 'common'): (error: unknown) => string {
  const { i18n } = useTranslation();
  return useCallback((error) => getErrorText(i18n, namespace, error), [i18n, namespace]);
}
