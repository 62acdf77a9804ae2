import { hasPlateWarning, parseGuestNames } from '@serambi/contracts/passes';
import type { TextFieldProps } from '@serambi/ui-mobile';
import type { TFunction } from 'i18next';

type Translate = TFunction<['passes', 'common']>;

export function getPlateFieldProps(t: Translate, plate: string): TextFieldProps {
  return {
    label: t('plate'),
    labelSuffix: t('common:optional'),
    warning: hasPlateWarning(plate) ? t('form.plateWarning') : undefined,
    autoCapitalize: 'characters',
    autoComplete: 'off',
    autoCorrect: false,
  };
}

export function getGuestNamesFieldProps(t: Translate, text: string): TextFieldProps {
  const count = parseGuestNames(text).length;
  return {
    label: t('form.guestNames'),
    labelSuffix: count > 0 ? t('form.guestCount', { count }) : undefined,
    hint: t('form.guestNamesHint'),
    multiline: true,
    autoCapitalize: 'words',
    autoCorrect: false,
    style: { maxHeight: 220 },
  };
}
