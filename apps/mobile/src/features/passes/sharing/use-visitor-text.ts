import { formatShortCode, type Pass } from '@serambi/contracts/passes';
import { useTranslation } from 'react-i18next';
import { useResident } from '../../../common/resident/resident-context';
import { usePassFormatter } from '../use-pass-formatter';

interface VisitorText {
  /** The unit and the estate's street address. */
  address: string;
  /** A message that is complete without opening its link. For a delivery, one short line. */
  formatMessage(pass: Pass): string;
}

export function useVisitorText(): VisitorText {
  const { t } = useTranslation(['passes', 'common']);
  const { unit, estate } = useResident();
  const formatter = usePassFormatter();
  const unitAddress = t('common:unitAddress', unit);
  const address = [unitAddress, estate.address].filter(Boolean).join(', ');

  function formatMessage(pass: Pass): string {
    const credentials = { shortCode: formatShortCode(pass.shortCode), url: pass.url };
    if (pass.kind === 'delivery') return t('share.deliveryNote', { unitAddress, ...credentials });
    // The name is interpolated alone, so placeholder syntax in it cannot capture another value.
    const greeting = t('share.greeting', { name: formatter.formatName(pass) });
    const validity = formatter.formatValidity(pass);
    return `${greeting}\n${t('share.message', { estateName: estate.name, validity, address, ...credentials })}`;
  }

  return { address, formatMessage };
}
