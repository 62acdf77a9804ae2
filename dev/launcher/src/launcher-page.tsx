import { Badge, Banner, IconButton, Logo, PageHeader } from '@serambi/ui-web';
import { QueryView } from '@serambi/web/src/common/data/query-view';
import { Moon, Sun } from 'lucide-react';
import { useTheme } from 'next-themes';
import type { ReactElement } from 'react';
import type { LauncherSettings } from '../../api/routes/launcher-types';
import { IntercomCard } from './cards/intercom-card';
import { OutboxCard } from './cards/outbox-card';
import { ReaderCard } from './cards/reader-card';
import { RelaysCard } from './cards/relays-card';
import { ResidentLoginsCard } from './cards/resident-logins-card';
import { WidgetCard } from './cards/widget-card';
import { ConsoleButtons } from './console-buttons';
import { useDevQuery } from './dev-routes';
import { PhoneFrame } from './phone/phone-frame';
import { usePhone } from './phone/use-phone';

function TopBar(): ReactElement {
  const { resolvedTheme, setTheme } = useTheme();
  const nextTheme = resolvedTheme === 'dark' ? 'light' : 'dark';
  return (
    <div className="flex items-center gap-3">
      <Logo />
      <Badge label="Development" tone="info" />
      <IconButton
        className="ml-auto"
        icon={nextTheme === 'dark' ? Moon : Sun}
        label={`Use the ${nextTheme} theme`}
        onClick={() => setTheme(nextTheme)}
      />
    </div>
  );
}

function LauncherContent({ settings }: { settings: LauncherSettings }): ReactElement {
  const { estateId, previewUrl, readers } = settings;
  const phone = usePhone();
  return (
    <div className="flex flex-col gap-8 lg:flex-row-reverse lg:items-start">
      <div className="flex min-w-0 flex-1 flex-col gap-4">
        <TopBar />
        <PageHeader
          overline="Sample estate"
          title="Tembusu Grove"
          description="Open a door, then create a pass and scan it here."
          actions={previewUrl && <ConsoleButtons />}
        />
        <div className="grid items-start gap-4 xl:grid-cols-2">
          {previewUrl && <ResidentLoginsCard phone={phone} previewUrl={previewUrl} />}
          <div className="flex min-w-0 flex-col gap-4">
            <ReaderCard readers={readers} />
            <IntercomCard panelToken={settings.panelToken} />
          </div>
          <div className="flex min-w-0 flex-col gap-4">
            <RelaysCard estateId={estateId} />
            {previewUrl && <WidgetCard previewUrl={previewUrl} />}
            <OutboxCard />
          </div>
        </div>
      </div>
      <PhoneFrame key={phone.frameName} phone={phone} previewUrl={previewUrl} />
    </div>
  );
}

export function LauncherPage(): ReactElement {
  const query = useDevQuery<LauncherSettings>('/settings');
  return (
    <div className="min-h-screen bg-background text-body text-primary antialiased">
      <main className="mx-auto max-w-[1480px] p-4 sm:px-8">
        {query.isRefetchError && (
          <Banner
            tone="warning"
            className="sticky top-4 z-10 mb-4"
            message="The server is not answering. Check the terminal that runs it."
          />
        )}
        <QueryView query={query}>{(settings) => <LauncherContent settings={settings} />}</QueryView>
      </main>
    </div>
  );
}
