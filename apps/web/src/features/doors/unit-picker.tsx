import type { DoorGrants } from '@serambi/contracts/doors';
import { formatUnitLabel } from '@serambi/contracts/estates';
import { Button, Checkbox, SearchField } from '@serambi/ui-web';
import { keepPreviousData } from '@tanstack/react-query';
import { X } from 'lucide-react';
import type { ReactElement } from 'react';
import { api } from '../../common/api/client';
import { QueryView } from '../../common/data/query-view';
import { useSearch } from '../../common/data/use-search';

const MAX_MATCH_COUNT = 8;

type Units = DoorGrants['units'];

export function UnitPicker({
  units,
  onChange,
}: {
  units: Units;
  onChange: (units: Units) => void;
}): ReactElement {
  const { q, searchProps } = useSearch();
  const query = api.useQuery(
    'get',
    '/manager/units',
    { params: { query: { q } } },
    { enabled: Boolean(q), placeholderData: keepPreviousData },
  );
  const removeUnit = (unitId: string): void => onChange(units.filter(({ id }) => id !== unitId));

  const renderMatches = (matches: Units): ReactElement => (
    <div className="grid rounded-control bg-surface-muted px-3.5 py-1 sm:grid-cols-2">
      {matches.slice(0, MAX_MATCH_COUNT).map((unit) => (
        <Checkbox
          key={unit.id}
          label={formatUnitLabel(unit)}
          checked={units.some(({ id }) => id === unit.id)}
          onChange={({ target }) =>
            target.checked ? onChange([...units, unit]) : removeUnit(unit.id)
          }
        />
      ))}
      <p role="status" className="col-span-full py-2 text-caption text-secondary empty:hidden">
        {matches.length === 0 && 'No unit matches.'}
        {matches.length > MAX_MATCH_COUNT && 'Keep typing to find other units.'}
      </p>
    </div>
  );
  return (
    <>
      <SearchField
        label="Search for a unit"
        className="w-full"
        onKeyDown={(event) => event.key === 'Enter' && event.preventDefault()}
        {...searchProps}
      />
      {q && (
        <QueryView query={query} skeleton={null}>
          {({ items }) => renderMatches(items)}
        </QueryView>
      )}
      <div className="flex flex-wrap gap-2 empty:hidden">
        {units.map((unit) => (
          <Button
            key={unit.id}
            variant="secondary"
            size="small"
            icon={X}
            aria-label={`Remove ${formatUnitLabel(unit)}`}
            onClick={() => removeUnit(unit.id)}
          >
            {formatUnitLabel(unit)}
          </Button>
        ))}
      </div>
    </>
  );
}
