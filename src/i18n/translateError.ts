import type { i18n } from 'i18next';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../services/api/apiError';
import { ko } from './ko';

const NAMESPACES = Object.keys(ko) as (keyof typeof ko)[];

/**
 * Translates an `ApiError`, or a bare code, from the `errors` block of whichever area has the code.
 * The fields of the server's error body are available to the message as placeholders.
 */
export function translateError(instance: i18n, error: unknown): string {
  const code = error instanceof ApiError ? error.code : error;
  const replace = (error instanceof ApiError && error.body) || {};
  const defaultValue = instance.t('errors.unknown');
  if (typeof code !== 'string') return defaultValue;
  return instance.t(`errors.${code}`, { ns: NAMESPACES, replace, defaultValue });
}

export function useTranslateError(): (error: unknown) => string {
  const { i18n: instance } = useTranslation();
  return (error) => translateError(instance, error);
}
