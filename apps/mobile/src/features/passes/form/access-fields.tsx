import { PASS_LIMITS, type PassOverview } from '@serambi/contracts/passes';
import { spacing } from '@serambi/design-tokens';
import {
  Banner,
  Card,
  Column,
  Field,
  MultiChipGroup,
  Row,
  Stepper,
  Text,
} from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { FieldGroupProps } from './field-group-props';
import { resolveDoorIds } from './pass-form-values';

const ENTRY_LABEL_KEYS = {
  guest: 'form.entries',
  delivery: 'form.entries',
  group: 'form.entriesPerGuest',
  recurring: 'form.entriesPerDay',
} as const;

export function AccessFields({
  doors,
  values,
  errors,
  onChange,
}: FieldGroupProps & Pick<PassOverview, 'doors'>): ReactElement {
  const { t } = useTranslation('passes');
  const { fontScale } = useWindowDimensions();
  const entriesLabel = t(ENTRY_LABEL_KEYS[values.kind]);
  return (
    <>
      <Card style={{ paddingVertical: spacing.md }}>
        <Row wrap gap="sm">
          <Column style={{ flexGrow: 1, flexBasis: 110 * Math.min(fontScale, 2) }}>
            <Text variant="bodyStrong">{entriesLabel}</Text>
            <Text variant="secondary" color="textSecondary">
              {t('form.entriesHint')}
            </Text>
          </Column>
          <Stepper
            accessibilityLabel={entriesLabel}
            decrementLabel={t('form.fewerEntries')}
            incrementLabel={t('form.moreEntries')}
            value={values.maxEntries}
            min={1}
            max={PASS_LIMITS.entries}
            onChange={(maxEntries) => onChange({ maxEntries })}
          />
        </Row>
      </Card>
      {doors.length === 0 ? (
        <Banner icon="shield-checkmark-outline" message={t('form.noDoors')} />
      ) : (
        <Field label={t('doors')} error={errors.doorIds?.message}>
          <MultiChipGroup
            accessibilityLabel={t('doors')}
            options={doors.map(({ id, name }) => ({ value: id, label: name }))}
            values={resolveDoorIds(values, doors)}
            onChange={(doorIds) => onChange({ doorIds })}
          />
        </Field>
      )}
    </>
  );
}
