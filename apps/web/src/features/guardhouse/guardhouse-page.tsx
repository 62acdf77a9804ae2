'use client';

import { guardLogTypeSchema } from '@serambi/contracts/guard-logs';
import type { ReactElement } from 'react';
import { useDialog } from '../../common/forms/use-dialog';
import { useStaffSession } from '../auth/staff-session';
import { LogDialog } from './log-dialog';
import { LOG_TYPES } from './log-types';
import { PassWorkspace } from './pass-workspace';
import { RecentLogs } from './recent-logs';
import { ShortcutButton } from './shortcut-button';

export function GuardhousePage(): ReactElement {
  const { estate } = useStaffSession();
  const { dialog, openDialog } = useDialog();
  const logButtons = (
    <div className="flex flex-wrap gap-3">
      {guardLogTypeSchema.options.map((type) => (
        <ShortcutButton
          key={type}
          variant="outline"
          className="grow px-4"
          icon={LOG_TYPES[type].icon}
          shortcut={LOG_TYPES[type].shortcut}
          onClick={() => openDialog(LogDialog, { type })}
        >
          Log {type}
        </ShortcutButton>
      ))}
    </div>
  );
  return (
    <>
      <h1 className="sr-only">Guardhouse</h1>
      {estate.enabledFeatures.includes('passes') ? (
        <PassWorkspace logButtons={logButtons} />
      ) : (
        <div className="mx-auto flex w-full max-w-2xl flex-col gap-4">
          {logButtons}
          <RecentLogs />
        </div>
      )}
      {dialog}
    </>
  );
}
