import { cursorPagination, flattenPages } from '@serambi/api-client';
import type { CreateCommentInput } from '@serambi/contracts/community';
import { Button, ListGroup, ListRow, SearchField, SkeletonList, Text } from '@serambi/ui-mobile';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../common/forms/use-schema-form';
import { QueryState } from '../../common/queries/query-state';
import { useApi } from '../../common/session/session-context';
import { useDebouncedValue } from '../../common/use-debounced-value';
import type { DialogProps } from '../community/dialogs/dialog-host';
import { FormSheet } from '../community/dialogs/form-sheet';
import { PROVIDER_ICONS } from './provider-categories';
import { ProviderFields, providerFormSchema } from './provider-fields';
import { useProviders } from './use-providers';

/** A provider chosen for a comment, with the request fields that attach it. */
export interface ProviderChoice {
  name: string;
  attachment: Pick<CreateCommentInput, 'providerId' | 'newProvider'>;
}

interface ChoiceProps {
  onChoose(choice: ProviderChoice): void;
}

/** The first page of the directory, or of the providers that match `text`. */
function ProviderOptions({ text, onChoose }: ChoiceProps & { text: string }): ReactElement {
  const { t } = useTranslation('recommendations');
  const directory = useProviders();
  const search = useApi().useInfiniteQuery(
    'get',
    '/community/search',
    { params: { query: { q: text, type: 'provider' } } },
    { ...cursorPagination, enabled: text !== '' },
  );
  const providers = text
    ? flattenPages(search.data).flatMap((result) =>
        result.type === 'provider' ? result.provider : [],
      )
    : (directory.data?.pages[0]?.items ?? []);

  return (
    <QueryState<unknown> query={text ? search : directory} skeleton={<SkeletonList rowCount={2} />}>
      {providers.length === 0 ? (
        <Text color="textSecondary" align="center">
          {t('picker.empty')}
        </Text>
      ) : (
        <ListGroup>
          {providers.map(({ id, name, category, householdCount }) => (
            <ListRow
              key={id}
              {...PROVIDER_ICONS[category]}
              title={name}
              subtitle={t('households', { count: householdCount })}
              hasChevron={false}
              onPress={() => onChoose({ name, attachment: { providerId: id } })}
            />
          ))}
        </ListGroup>
      )}
    </QueryState>
  );
}

export function ProviderPicker({ onChoose, ...dialog }: ChoiceProps & DialogProps): ReactElement {
  const { t } = useTranslation(['recommendations', 'common']);
  const [text, setText] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const debouncedText = useDebouncedValue(text.trim());
  const form = useSchemaForm(providerFormSchema, {
    namespace: 'recommendations',
    defaultValues: { name: '', phone: '', category: null },
  });

  function chooseProvider(choice: ProviderChoice): void {
    onChoose(choice);
    dialog.onClose();
  }

  function startAdding(): void {
    if (text) form.setValue('name', text);
    setIsAdding(true);
  }

  const submitProvider = form.handleSubmit((newProvider) =>
    chooseProvider({ name: newProvider.name, attachment: { newProvider } }),
  );

  return (
    <FormSheet
      title={t('form.title')}
      submit={
        isAdding
          ? { label: t('picker.attach'), onPress: submitProvider }
          : { label: t('picker.add'), icon: 'add', variant: 'tinted', onPress: startAdding }
      }
      footer={
        isAdding && (
          <Button variant="text" label={t('common:back')} onPress={() => setIsAdding(false)} />
        )
      }
      {...dialog}
    >
      {isAdding ? (
        <ProviderFields control={form.control} />
      ) : (
        <>
          <SearchField label={t('picker.search')} value={text} onChangeText={setText} />
          <ProviderOptions text={debouncedText} onChoose={chooseProvider} />
        </>
      )}
    </FormSheet>
  );
}
