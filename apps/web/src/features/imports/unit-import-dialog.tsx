import type { UnitImport } from '@serambi/contracts/imports';
import { Banner, Summary } from '@serambi/ui-web';
import type { ReactElement } from 'react';
import { api } from '../../common/api/client';
import { formatCount } from '../../common/format';
import { ImportDialog } from './import-dialog';
import { PreviewList } from './preview-list';

function renderPreview({ units, newUnitCount }: UnitImport): ReactElement {
  const existingCount = units.length - newUnitCount;
  const existingText = ` ${formatCount(existingCount, 'is', 'are')} already in the list.`;
  return (
    <>
      <Banner
        tone={newUnitCount > 0 ? 'success' : 'info'}
        message={`Found ${formatCount(units.length, 'unit')}.${existingCount > 0 ? existingText : ''}`}
      />
      <PreviewList
        label="Blocks in the file"
        items={[...new Set(units.map((unit) => unit.block))]}
        renderItem={(block) => {
          const numbers = units
            .flatMap((unit) => (unit.block === block ? `#${unit.number}` : []))
            .sort();
          const range = [...new Set([numbers[0], numbers.at(-1)])].join(' to ');
          return (
            <>
              <Summary title={`Blk ${block}`} detail={range} />
              {formatCount(numbers.length, 'unit')}
            </>
          );
        }}
      />
    </>
  );
}

export function UnitImportDialog({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <ImportDialog
      title="Import units"
      description="Use a sheet with Block and Unit columns, like 12 and #05-12. You see a preview first, and no unit is ever removed."
      templatePath="/manager/unit-imports/template"
      rowNoun="unit"
      uploadFile={(request) => api.uploadFile('/manager/unit-imports', request)}
      countChanges={(outcome) => outcome.newUnitCount}
      renderPreview={renderPreview}
      onClose={onClose}
    />
  );
}
