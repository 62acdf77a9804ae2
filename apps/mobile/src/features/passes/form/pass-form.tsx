import { type PassKind, type PassOverview, passKindSchema } from '@serambi/contracts/passes';
import { Banner, ChipGroup, FormScreen } from '@serambi/ui-mobile';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../../common/adapters-context';
import { FormTextField } from '../../../common/forms/form-text-field';
import { useDiscardGuard } from '../../../common/forms/use-discard-guard';
import { useSchemaForm } from '../../../common/forms/use-schema-form';
import { useCanGrantAccess } from '../../../common/resident/resident-context';
import { useApi } from '../../../common/session/session-context';
import { UnitStatusBanner } from '../../account/unit-status-banner';
import { AccessFields } from './access-fields';
import { createPassFormSchema } from './pass-form-schema';
import { createInitialValues, type PassFormValues } from './pass-form-values';
import { ScheduleFields } from './schedule-fields';
import { getGuestNamesFieldProps, getPlateFieldProps } from './text-field-props';
import { listPresets } from './time-presets';
import { useCreatePass } from './use-create-pass';
import { WindowFields } from './window-fields';

const TYPED_FIELDS = ['visitorName', 'title', 'guestNames', 'plate'] as const;
/** A change to one of these can cause or clear an error on another. */
const PICKED_FIELDS = [
  'startsAt',
  'endsAt',
  'weekdays',
  'endTime',
  'firstDate',
  'lastDate',
  'doorIds',
] as const;

export function PassForm({ doors }: Pick<PassOverview, 'doors'>): ReactElement {
  const { t } = useTranslation(['passes', 'common']);
  const { clock } = useApi();
  const { haptics } = useAdapters();
  const params = useLocalSearchParams();
  const canGrantAccess = useCanGrantAccess();
  const createPass = useCreatePass();
  const [defaultValues] = useState(() => createInitialValues(params, clock.getTime()));
  const schema = createPassFormSchema(doors, () => new Date(clock.getTime()));
  const form = useSchemaForm(schema, { namespace: 'passes', mode: 'onChange', defaultValues });
  const { errors, isValid, isSubmitting } = form.formState;
  const values = form.watch();
  const { discardDialog, allowNavigation } = useDiscardGuard(
    TYPED_FIELDS.some((name) => values[name] !== defaultValues[name]),
  );

  // The submit button is disabled, so a required field that was skipped must say so by itself.
  const { trigger } = form;
  const [requiredField, laterText] =
    values.kind === 'group'
      ? (['title', values.guestNames] as const)
      : (['visitorName', values.plate] as const);
  const hasLaterText = laterText !== '';
  useEffect(() => {
    if (hasLaterText) void trigger(requiredField);
  }, [hasLaterText, requiredField, trigger]);

  function changeValues(changes: Partial<PassFormValues>): void {
    form.setValues(changes);
    void form.trigger(PICKED_FIELDS);
  }

  function changeKind(kind: PassKind): void {
    const hasDefaultPreset = values.preset === listPresets(values.kind)[0];
    changeValues({ kind, preset: hasDefaultPreset ? listPresets(kind)[0] : values.preset });
  }

  const submitForm = form.createSubmitHandler(async (request) => {
    const path = await createPass(request, form.getValues());
    haptics.playFeedback('success');
    allowNavigation();
    router.replace(path);
  });

  const groupProps = { values, errors, onChange: changeValues };
  const hasOneVisitor = values.kind === 'guest' || values.kind === 'recurring';
  return (
    <FormScreen
      title={t('newPass')}
      error={form.submitError}
      submit={{
        label: t(values.kind === 'group' ? 'form.submitGroup' : 'form.submit'),
        isDisabled: !isValid || !canGrantAccess,
        isLoading: isSubmitting,
        onPress: submitForm,
      }}
    >
      <UnitStatusBanner />
      <ChipGroup
        accessibilityLabel={t('form.kind')}
        options={passKindSchema.options.map((value) => ({ value, label: t(`kinds.${value}`) }))}
        value={values.kind}
        onChange={changeKind}
      />
      {hasOneVisitor && (
        <FormTextField
          control={form.control}
          name="visitorName"
          label={t('form.visitorName')}
          autoFocus={values.visitorName === ''}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
      )}
      {values.kind === 'delivery' && (
        <Banner icon="bicycle-outline" message={t('form.deliveryHint')} />
      )}
      {values.kind === 'group' && (
        <>
          <FormTextField
            control={form.control}
            name="title"
            label={t('form.title')}
            placeholder={t('form.titlePlaceholder')}
          />
          <FormTextField
            control={form.control}
            name="guestNames"
            {...getGuestNamesFieldProps(t, values.guestNames)}
          />
        </>
      )}
      {values.kind === 'recurring' ? (
        <ScheduleFields {...groupProps} />
      ) : (
        <WindowFields {...groupProps} />
      )}
      <AccessFields doors={doors} {...groupProps} />
      {hasOneVisitor && (
        <FormTextField
          control={form.control}
          name="plate"
          {...getPlateFieldProps(t, values.plate)}
        />
      )}
      {discardDialog}
    </FormScreen>
  );
}
