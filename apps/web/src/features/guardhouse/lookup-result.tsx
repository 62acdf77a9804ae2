import { EmptyState, ErrorState, SkeletonList } from '@serambi/ui-web';
import { ScanLine } from 'lucide-react';
import type { ReactElement } from 'react';
import { getErrorText } from '../../common/api/error-text';
import { QrCamera } from '../../common/qr-camera/qr-camera';
import { LookupMatches } from './lookup-matches';
import { PassCheck } from './pass-check';
import type { PassLookupController } from './use-pass-lookup';

const ERROR_MESSAGES = {
  rate_limited: 'Too many wrong codes. Scan the QR or search by name, or wait five minutes.',
};

interface LookupResultProps extends PassLookupController {
  isCameraOn: boolean;
}

export function LookupResult({
  state,
  isCameraOn,
  lookUpPasses,
  showPass,
  clearLookup,
}: LookupResultProps): ReactElement {
  switch (state.type) {
    case 'loading':
      return <SkeletonList />;
    case 'failed':
      return (
        <ErrorState
          message={getErrorText(state.error, ERROR_MESSAGES)}
          onRetry={() => lookUpPasses(state.query)}
        />
      );
    case 'matches':
      return (
        <LookupMatches
          lookup={state.lookup}
          query={state.query}
          onSelect={showPass}
          onClear={clearLookup}
        />
      );
    case 'pass':
      return <PassCheck key={state.sequence} initialPass={state.pass} onClear={clearLookup} />;
    case 'idle':
      // The camera runs only here, so that a passer-by's code cannot replace the pass being checked.
      return isCameraOn ? (
        <QrCamera
          className="md:aspect-video"
          onScan={lookUpPasses}
          fallbackMessage="Allow this site to use the camera, or type the 8-digit code under the QR."
        />
      ) : (
        <div className="lg:py-16">
          <EmptyState
            icon={ScanLine}
            title="Ready for the next visitor"
            message="Scan their QR, or type their 8-digit code, name, unit or plate and press Enter. Looking up uses no entry."
          />
        </div>
      );
  }
}
