import { Banner } from '@serambi/ui-web';
import { type ReactElement, useEffect } from 'react';
import { QrCamera } from '../../common/qr-camera/qr-camera';
import type { CaptureDevices } from './local-stream';
import { PanelLayout } from './panel-layout';
import { getActiveCall, HOME_SCREEN, type PanelScreen } from './panel-reducer';
import { usePanelCall } from './use-panel-call';
import { usePanelConnection } from './use-panel-connection';
import { usePassReader } from './use-pass-reader';
import { CallView } from './views/call-view';
import { DialView } from './views/dial-view';
import { HomeView } from './views/home-view';
import { ScanResultView } from './views/scan-result-view';
import { WaitingView } from './views/status-view';
import { ViewHeading } from './views/view-heading';

const INPUT_TIMEOUT_MS = 45_000;
const RESULT_TIMEOUT_MS = 8000;

interface PanelProps {
  token: string;
  mediaDevices: CaptureDevices;
  onRevoked(): void;
}

/** How long a screen stays without a touch, before the panel returns home for the next visitor. */
function getIdleTimeoutMs(screen: PanelScreen): number | null {
  if (screen.name === 'home' || getActiveCall(screen)) return null;
  return screen.name === 'dial' || screen.name === 'camera' ? INPUT_TIMEOUT_MS : RESULT_TIMEOUT_MS;
}

/** The intercom that a visitor uses at a door. */
export function Panel({ token, mediaDevices, onRevoked }: PanelProps): ReactElement {
  const connection = usePanelConnection(token, onRevoked);
  const { api, settings, isOffline, screen, dispatch } = connection;
  const { localStream, startCall, hangUp } = usePanelCall(connection, mediaDevices);
  const presentCode = usePassReader(connection);
  const showScreen = (nextScreen: PanelScreen): void =>
    dispatch({ type: 'navigated', screen: nextScreen });
  const showHome = (): void => showScreen(HOME_SCREEN);

  useEffect(() => {
    const timeoutMs = getIdleTimeoutMs(screen);
    if (!timeoutMs) return;
    const timer = setTimeout(() => dispatch({ type: 'navigated', screen: HOME_SCREEN }), timeoutMs);
    return () => clearTimeout(timer);
  }, [screen, dispatch]);

  return (
    <PanelLayout overline={settings?.name ?? 'Intercom'} title={settings?.estateName ?? 'Welcome'}>
      {isOffline && (
        <Banner
          tone="warning"
          className="items-center text-base"
          message="The intercom is offline and is reconnecting. Please see the guardhouse."
        />
      )}
      {screen.name === 'home' &&
        (settings ? (
          <HomeView settings={settings} onNavigate={showScreen} />
        ) : (
          <WaitingView title="Starting…" />
        ))}
      {screen.name === 'dial' && (
        <DialView
          block={screen.block}
          keys={screen.keys}
          onKeyPress={(key) => dispatch({ type: 'keyPressed', key })}
          onCall={startCall}
          onBack={showHome}
        />
      )}
      {screen.name === 'call' && (
        <CallView
          call={screen.call}
          clock={api.clock}
          localStream={localStream}
          onHangUp={() => hangUp(screen.call)}
          onClose={showHome}
        />
      )}
      {screen.name === 'camera' && (
        <>
          <ViewHeading
            title="Scan your pass"
            message="Hold its QR code up to the camera."
            onBack={showHome}
          />
          <QrCamera
            facingMode="user"
            className="rounded-3xl"
            fallbackMessage="Call the unit, or show your pass at the guardhouse."
            onScan={presentCode}
          />
        </>
      )}
      {screen.name === 'scan' && <ScanResultView result={screen.result} onClose={showHome} />}
    </PanelLayout>
  );
}
