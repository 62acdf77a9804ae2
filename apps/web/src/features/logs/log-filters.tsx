import { LOG_LAYOUTS, type LogFilter, type LogName } from '@serambi/contracts/logs';
import { SelectField, TextField, toOptions } from '@serambi/ui-web';
import type { ReactElement } from 'react';
import { api } from '../../common/api/client';

interface FilterFieldProps {
  className: string;
  value: string;
  onChange: (event: { target: { value: string } }) => void;
}

function DoorFilter(props: FilterFieldProps): ReactElement {
  const { data } = api.useQuery('get', '/manager/doors');
  const options = data?.items.map(({ id, name }) => ({ value: id, label: name })) ?? [];
  return <SelectField label="Door" emptyLabel="All" options={options} {...props} />;
}

interface LogFiltersProps {
  logName: LogName;
  filter: LogFilter;
  onChange: (filter: LogFilter) => void;
}

/** A field for each filterable column of the log, and the range of dates. */
export function LogFilters({ logName, filter, onChange }: LogFiltersProps): ReactElement {
  const getFieldProps = (name: keyof LogFilter): FilterFieldProps => ({
    className: 'flex-[1_1_6rem]',
    value: filter[name] ?? '',
    onChange: ({ target }) => onChange({ ...filter, [name]: target.value || undefined }),
  });
  const isRangeReversed = filter.from && filter.to && filter.to < filter.from;
  return (
    <>
      {LOG_LAYOUTS[logName].columns.map(({ field, header, labels = {} }) => {
        if (field === 'door') return <DoorFilter key={field} {...getFieldProps('doorId')} />;
        if (field !== 'type' && field !== 'result') return null;
        return (
          <SelectField
            key={field}
            label={header}
            emptyLabel="All"
            options={toOptions(labels)}
            {...getFieldProps(field)}
          />
        );
      })}
      <div className="flex min-w-0 basis-80 flex-wrap gap-3 [&>*]:basis-36">
        <TextField label="From" type="date" {...getFieldProps('from')} />
        <TextField
          label="To"
          type="date"
          error={isRangeReversed ? 'Pick a later date.' : undefined}
          {...getFieldProps('to')}
        />
      </div>
    </>
  );
}
