import { spacing } from '@serambi/design-tokens';
import { IconButton, Row, type SheetAction } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormTextField } from '../../../common/forms/form-text-field';
import { useOpenMenu } from '../dialogs/dialog-host';
import { DraftPhotos } from './draft-photos';
import type { DraftController } from './use-draft-form';
import { usePhotoUploads } from './use-photo-uploads';

// A native multiline input grows with its text. `fieldSizing` asks react-native-web for the same.
const INPUT_STYLE = { minHeight: 46, maxHeight: 134, fieldSizing: 'content' };

interface InputBarProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
  draft: DraftController;
  label: string;
  /** The form has text, or an attachment other than a photo. */
  hasContent: boolean;
  /** Listed after the photo sources. */
  attachmentActions?: SheetAction[];
  isSending?: boolean;
  onSend(): void;
}

/** The composer of a comment or a message: text, one photo and Send. */
export function InputBar<Input extends FieldValues, Output>({
  draft,
  hasContent,
  attachmentActions = [],
  isSending,
  onSend,
  ...fieldProps
}: InputBarProps<Input, Output>): ReactElement {
  const { t } = useTranslation('community');
  const openMenu = useOpenMenu();
  const { pickerActions } = usePhotoUploads(draft, 1);
  const hasPhoto = draft.photos.length > 0;

  return (
    <>
      {hasPhoto && <DraftPhotos draft={draft} maxCount={1} />}
      <Row gap="xs" align="flex-end" style={styles.bar}>
        <View style={styles.button}>
          <IconButton
            icon={attachmentActions.length > 0 ? 'add-circle-outline' : 'image-outline'}
            accessibilityLabel={t('draft.attach')}
            onPress={() => openMenu(t('draft.attach'), [...pickerActions, ...attachmentActions])}
          />
        </View>
        <View style={styles.field}>
          <FormTextField
            multiline
            isLabelHidden
            placeholder={fieldProps.label}
            readOnly={isSending}
            style={INPUT_STYLE}
            {...fieldProps}
          />
        </View>
        <View style={styles.button}>
          <IconButton
            icon="arrow-up"
            variant="primary"
            accessibilityLabel={t('draft.send')}
            isLoading={isSending}
            isDisabled={draft.hasPendingPhotos || !(hasContent || hasPhoto)}
            onPress={onSend}
          />
        </View>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { marginLeft: -10, marginRight: -spacing.xs },
  field: { flex: 1, marginRight: spacing.xs },
  button: { marginBottom: 2 },
});
