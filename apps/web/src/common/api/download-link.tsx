import type { ComponentProps, MouseEvent, ReactElement } from 'react';
import { api } from './client';
import { useAction } from './use-action';

/**
 * A link to a file of the API, which the browser streams to disk. A page cannot see a download's
 * response, so a request goes first to report an ended session or an unreachable server.
 */
export function DownloadLink({
  href,
  download = '',
  ...props
}: ComponentProps<'a'> & { href: string; download?: string }): ReactElement {
  const { mutate, isPending } = useAction({
    sendRequest: () => api.http.GET('/staff/me'),
    onSuccess: () => Object.assign(document.createElement('a'), { href, download }).click(),
    shouldRefetch: false,
  });
  function startDownload(event: MouseEvent): void {
    event.preventDefault();
    if (!isPending) mutate();
  }
  return <a {...props} href={href} download={download} onClick={startDownload} />;
}
