import { useTranslation } from 'react-i18next';
import { useTimeFormatter } from '../../common/time/use-time-formatter';
import { PassFormatter } from './pass-formatter';

export function usePassFormatter(): PassFormatter {
  const { t } = useTranslation(['passes', 'common']);
  return new PassFormatter(t, useTimeFormatter());
}
