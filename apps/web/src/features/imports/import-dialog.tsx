import { ApiError, type QueryPath } from '@serambi/api-client';
import { API_BASE_PATH } from '@serambi/contracts/common';
import { MEGABYTE } from '@serambi/contracts/files';
import { type ImportError, MAX_IMPORT_MEGABYTES } from '@serambi/contracts/imports';
import { Banner, Button, Dialog, FileDropZone, SkeletonList } from '@serambi/ui-web';
import { Download } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { toast } from 'sonner';
import { DownloadLink } from '../../common/api/download-link';
import { getErrorText } from '../../common/api/error-text';
import { useAction } from '../../common/api/use-action';
import { formatCount } from '../../common/format';
import { FILE_ERROR_MESSAGES, ImportErrorList } from './import-errors';

const MAX_FILE_BYTES = MAX_IMPORT_MEGABYTES * MEGABYTE;

interface ImportDialogProps<Outcome> {
  title: string;
  description: string;
  templatePath: QueryPath;
  /** What one row is called, in the singular. */
  rowNoun: string;
  uploadFile: (request: { file: File; params: { query: { dryRun: boolean } } }) => Promise<Outcome>;
  countChanges: (outcome: Outcome) => number;
  renderPreview: (outcome: Outcome) => ReactNode;
  onClose: () => void;
}

/** Previews a file with a dry run, and imports it on confirmation. */
export function ImportDialog<Outcome extends { errors: ImportError[]; isApplied: boolean }>({
  templatePath,
  rowNoun,
  uploadFile,
  countChanges,
  renderPreview,
  ...dialogProps
}: ImportDialogProps<Outcome>): ReactElement {
  async function sendFile(file: File, dryRun: boolean): Promise<Outcome> {
    if (file.size > MAX_FILE_BYTES) throw new ApiError({ status: 413, code: 'payload_too_large' });
    return uploadFile({ file, params: { query: { dryRun } } });
  }

  const previewAction = useAction({
    sendRequest: (file: File) => sendFile(file, true),
    isErrorInline: true,
    shouldRefetch: false,
  });
  const importAction = useAction({
    sendRequest: (file: File) => sendFile(file, false),
    isErrorInline: true,
    onSuccess: (result) => {
      if (!result.isApplied) return;
      toast.success(`${formatCount(countChanges(result), rowNoun)} imported`);
      dialogProps.onClose();
    },
  });

  const file = previewAction.variables;
  const outcome = importAction.data ?? previewAction.data;
  const error = importAction.error ?? previewAction.error;
  const changeCount = outcome?.errors.length === 0 ? countChanges(outcome) : 0;
  const footer = (
    <>
      <Button asChild variant="ghost" icon={Download} className="sm:-ml-3 sm:mr-auto">
        <DownloadLink href={API_BASE_PATH + templatePath}>Download template</DownloadLink>
      </Button>
      <Button
        disabled={changeCount === 0}
        isLoading={importAction.isPending}
        onClick={() => file && importAction.mutate(file)}
      >
        {changeCount > 0 ? `Import ${formatCount(changeCount, rowNoun)}` : 'Import'}
      </Button>
    </>
  );
  return (
    <Dialog className="max-w-xl" footer={footer} {...dialogProps}>
      <FileDropZone
        label="Spreadsheet file"
        title={file?.name ?? 'Choose a file, or drop it here'}
        hint={
          file
            ? 'Choose or drop a file to replace it'
            : `CSV or XLSX, up to ${MAX_IMPORT_MEGABYTES} MB`
        }
        accept=".csv,.tsv,.txt,.xlsx"
        onSelect={(selectedFile) => {
          importAction.reset();
          previewAction.mutate(selectedFile);
        }}
      />
      {previewAction.isPending && <SkeletonList />}
      {error && <Banner tone="accent" message={getErrorText(error, FILE_ERROR_MESSAGES)} />}
      {outcome &&
        (outcome.errors.length > 0 ? (
          <ImportErrorList errors={outcome.errors} />
        ) : (
          renderPreview(outcome)
        ))}
    </Dialog>
  );
}
