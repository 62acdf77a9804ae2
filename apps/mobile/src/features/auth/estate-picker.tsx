import type { EstateListing } from '@serambi/contracts/estates';
import { EmptyState, Field, ListGroup, ListRow, SearchField, Sheet } from '@serambi/ui-mobile';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

const MAX_RESULT_COUNT = 50;

interface EstatePickerProps {
  estates: EstateListing[];
  selectedEstate: EstateListing | undefined;
  error: string | undefined;
  onSelect(estate: EstateListing): void;
}

export function EstatePicker({
  estates,
  selectedEstate,
  error,
  onSelect,
}: EstatePickerProps): ReactElement {
  const { t } = useTranslation('auth');
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const matches = estates
    .filter(({ name, address }) =>
      `${name} ${address}`.toLowerCase().includes(searchText.trim().toLowerCase()),
    )
    .slice(0, MAX_RESULT_COUNT);

  return (
    <Field label={t('register.estate')} error={error}>
      <ListGroup>
        <ListRow
          icon="business-outline"
          title={selectedEstate?.name ?? t('register.chooseEstate')}
          subtitle={selectedEstate?.address}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <Sheet isOpen={isOpen} title={t('register.chooseEstate')} onClose={() => setIsOpen(false)}>
        <SearchField
          label={t('register.searchEstates')}
          value={searchText}
          onChangeText={setSearchText}
        />
        {matches.length === 0 ? (
          <EmptyState
            icon="search-outline"
            title={t('register.noEstates.title')}
            message={t('register.noEstates.message')}
          />
        ) : (
          <ListGroup>
            {matches.map((estate) => (
              <ListRow
                key={estate.id}
                title={estate.name}
                subtitle={estate.address}
                onPress={() => {
                  setIsOpen(false);
                  if (estate !== selectedEstate) onSelect(estate);
                }}
              />
            ))}
          </ListGroup>
        )}
      </Sheet>
    </Field>
  );
}
