import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../i18n/use-language';
import { useApi } from '../session/session-context';
import { createTimeFormatter, type TimeFormatter } from './time-formatter';

export function useTimeFormatter(): TimeFormatter {
  const { t } = useTranslation();
  const language = useLanguage();
  const { clock } = useApi();
  return useMemo(
    () => createTimeFormatter(language, t, () => clock.getTime()),
    [language, t, clock],
  );
}
