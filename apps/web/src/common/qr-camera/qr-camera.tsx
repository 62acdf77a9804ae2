import { Button, EmptyState, mergeClasses } from '@serambi/ui-web';
import { CameraOff, RotateCw } from 'lucide-react';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { scanCamera } from './scan-camera';

/** A code is reported again only after it has been out of view for this long. */
const RESCAN_GAP_MS = 3000;

interface QrCameraProps {
  onScan: (text: string) => void;
  /** `user` is the camera that faces the screen's viewer, and is shown mirrored. */
  facingMode?: 'user' | 'environment';
  /** What to do instead when the camera cannot be used. */
  fallbackMessage: string;
  className?: string;
}

/** A live camera view that reads QR codes while it is mounted. */
export function QrCamera({
  onScan,
  facingMode = 'environment',
  fallbackMessage,
  className,
}: QrCameraProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const lastReadTimes = useRef(new Map<string, number>());
  const [hasFailed, setHasFailed] = useState(false);

  const handleRead = useEffectEvent((text: string) => {
    const readTimes = lastReadTimes.current;
    const nowMs = performance.now();
    for (const [code, readMs] of readTimes) {
      if (nowMs - readMs >= RESCAN_GAP_MS) readTimes.delete(code);
    }
    if (!readTimes.has(text)) onScan(text);
    readTimes.set(text, nowMs);
  });

  useEffect(() => {
    if (hasFailed || !video.current) return;
    const controller = new AbortController();
    scanCamera(video.current, facingMode, (text) => handleRead(text), controller.signal).catch(
      () => {
        if (!controller.signal.aborted) setHasFailed(true);
      },
    );
    return () => controller.abort();
  }, [facingMode, hasFailed]);

  if (hasFailed) {
    return (
      <div role="alert">
        <EmptyState
          icon={CameraOff}
          tone="warning"
          title="The camera isn’t available"
          message={fallbackMessage}
          action={
            <Button variant="outline" icon={RotateCw} onClick={() => setHasFailed(false)}>
              Try again
            </Button>
          }
        />
      </div>
    );
  }
  return (
    <div
      className={mergeClasses(
        'relative aspect-[4/3] w-full overflow-hidden rounded-card bg-black',
        className,
      )}
    >
      <video
        ref={video}
        aria-label="Camera"
        muted
        playsInline
        className={mergeClasses('size-full object-cover', facingMode === 'user' && '-scale-x-100')}
      />
      <div className="absolute inset-0 m-auto aspect-square h-2/3 rounded-3xl border-4 border-white shadow-[0_0_0_100vmax_var(--scrim)]" />
    </div>
  );
}
