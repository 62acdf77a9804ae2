import { formatPhone } from '@serambi/contracts/auth';
import { formatUnitLabel } from '@serambi/contracts/estates';
import type { LegacyImport } from '@serambi/contracts/imports';
import { Badge, type BadgeProps, Banner, Summary } from '@serambi/ui-web';
import type { ReactElement } from 'react';
import { api } from '../../common/api/client';
import { formatCount } from '../../common/format';
import { RESIDENT_ROLE_LABELS } from '../residents/resident-cells';
import { ImportDialog } from './import-dialog';
import { PreviewList } from './preview-list';

type ImportedAccount = LegacyImport['accounts'][number];

const CHANGE_BADGES: Record<ImportedAccount['change'], BadgeProps> = {
  new: { label: 'New', tone: 'success' },
  updated: { label: 'Updated', tone: 'info' },
  unchanged: { label: 'No change' },
  used: { label: 'Already linked' },
};

function renderAccount(account: ImportedAccount): ReactElement {
  const { name, mobile, role, addedDoorNames, change } = account;
  const detail = (
    <>
      {[formatPhone(mobile), formatUnitLabel(account), RESIDENT_ROLE_LABELS[role]].join(' · ')}
      {addedDoorNames.length > 0 && (
        <p className="font-semibold text-warning">Gives the unit: {addedDoorNames.join(', ')}</p>
      )}
    </>
  );
  return (
    <>
      <Summary title={name} detail={detail} />
      <Badge {...CHANGE_BADGES[change]} />
    </>
  );
}

export function LegacyImportDialog({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <ImportDialog<LegacyImport>
      title="Import accounts"
      description="Use a sheet with ID, Name, Mobile, Block, Unit, Role and Doors columns. Add your units and doors first, and separate door names with commas."
      templatePath="/manager/legacy-imports/template"
      rowNoun="account"
      uploadFile={(request) => api.uploadFile('/manager/legacy-imports', request)}
      countChanges={({ accounts }) =>
        accounts.filter(({ change }) => change === 'new' || change === 'updated').length
      }
      renderPreview={({ accounts }) => (
        <>
          <Banner
            tone="info"
            message={`Found ${formatCount(accounts.length, 'account')}. These people get in without approval, so leave out anyone who has moved away.`}
          />
          <PreviewList label="Accounts in the file" items={accounts} renderItem={renderAccount} />
        </>
      )}
      onClose={onClose}
    />
  );
}
