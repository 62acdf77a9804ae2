import type { ReactElement, ReactNode } from 'react';
import { mergeClasses } from '../theme/merge-classes';

export interface TableColumn<Row> {
  header: string;
  renderCell: (row: Row) => ReactNode;
  /** Classes for the column's cells, such as `whitespace-nowrap`. */
  className?: string;
  /** Hidden at tablet widths, where rows are neither stacked nor wide. */
  isSecondary?: boolean;
}

export interface DataTableProps<Row> {
  label: string;
  /** The first column identifies the row. */
  columns: TableColumn<Row>[];
  rows: Row[];
  renderActions?: (row: Row) => ReactNode;
}

const CELL_CLASSES = 'md:px-2 md:py-3 md:first:pl-5 md:last:pr-5 xl:px-3';
const SECONDARY_CLASSES = 'md:max-xl:hidden';
const LABELLED_CELL_CLASSES =
  'max-md:order-2 max-md:flex max-md:w-full max-md:items-baseline max-md:justify-between max-md:gap-4 max-md:text-right max-md:before:max-w-[45%] max-md:before:shrink-0 max-md:before:text-left max-md:before:text-caption max-md:before:text-secondary max-md:before:content-[attr(data-header)] max-md:empty:hidden';

/**
 * Below the `md` breakpoint each row becomes a stack of labelled values.
 * Above it, the actions stay in view when the table scrolls sideways.
 */
export function DataTable<Row extends { id: string }>({
  label,
  columns,
  rows,
  renderActions,
}: DataTableProps<Row>): ReactElement {
  return (
    <div className="relative overflow-x-auto">
      <table aria-label={label} className="w-full text-left text-sm max-md:block">
        <thead className="border-b max-md:hidden">
          <tr className="text-overline uppercase tracking-wider text-secondary [overflow-wrap:normal]">
            {columns.map(({ header, isSecondary }) => (
              <th
                key={header}
                scope="col"
                className={mergeClasses(CELL_CLASSES, isSecondary && SECONDARY_CLASSES)}
              >
                {header}
              </th>
            ))}
            {renderActions && (
              <th scope="col">
                <span className="sr-only">Actions</span>
              </th>
            )}
          </tr>
        </thead>
        <tbody className="divide-y max-md:block">
          {rows.map((row) => (
            <tr
              key={row.id}
              className="max-md:flex max-md:flex-wrap max-md:items-center max-md:gap-2 max-md:p-4"
            >
              {columns.map(({ header, renderCell, className, isSecondary }, index) => (
                <td
                  key={header}
                  data-header={header}
                  className={mergeClasses(
                    CELL_CLASSES,
                    'md:min-w-20',
                    isSecondary && SECONDARY_CLASSES,
                    index === 0 ? 'max-md:min-w-0 max-md:flex-[1_1_60%]' : LABELLED_CELL_CLASSES,
                    className,
                  )}
                >
                  {renderCell(row)}
                </td>
              ))}
              {renderActions && (
                <td
                  className={`${CELL_CLASSES} max-md:ml-auto max-md:has-[div>:nth-child(2)]:order-3 md:sticky md:right-0 md:w-px md:rounded-br-card md:bg-surface`}
                >
                  <div className="flex justify-end gap-2 max-md:flex-wrap">
                    {renderActions(row)}
                  </div>
                </td>
              )}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
