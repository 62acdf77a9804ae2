import type { ApiClient } from '@serambi/api-client';
import { formatTimeLeft, type PanelCall } from '@serambi/contracts/calls';
import { SECOND_MS } from '@serambi/contracts/common';
import { PhoneCall, PhoneMissed, PhoneOff, VideoOff } from 'lucide-react';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { KeyButton } from './key-button';
import { DOOR_OPENED_STATUS, type Status, StatusText, StatusView } from './status-view';

const FINAL_STATUSES: Record<PanelCall['status'], Status> = {
  door_opened: DOOR_OPENED_STATUS,
  unanswered: {
    icon: PhoneMissed,
    tone: 'warning',
    title: 'No answer',
    message: 'Try again later, or see the guardhouse.',
  },
  busy: {
    icon: PhoneCall,
    tone: 'info',
    title: 'The line is busy',
    message: 'Someone else is calling this unit. Try again in a minute.',
  },
  answered: {
    icon: PhoneOff,
    tone: 'neutral',
    title: 'Call ended',
    message: 'Call again if you need to.',
  },
};

interface CallViewProps extends Pick<ApiClient, 'clock'> {
  call: PanelCall;
  localStream: MediaStream | null;
  onHangUp(): void;
  onClose(): void;
}

/** The middle of the picture, which is what a phone shows, so that the visitor stands there. */
function SelfView({
  stream,
  isTalking,
}: {
  stream: MediaStream | null;
  isTalking: boolean;
}): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (video.current) video.current.srcObject = stream;
  }, [stream]);
  const ringClasses = isTalking ? 'border-success' : 'animate-pulse border-accent';
  return (
    <div className="relative mb-3 grid aspect-[3/4] h-[36cqh] place-items-center self-center rounded-[2rem] bg-surface-muted">
      <VideoOff className="size-12 text-secondary" />
      <video
        ref={video}
        aria-label="Your picture"
        autoPlay
        muted
        playsInline
        className="absolute size-full -scale-x-100 rounded-[inherit] object-cover"
      />
      <div className={`absolute -inset-2.5 rounded-[2.625rem] border-4 ${ringClasses}`} />
    </div>
  );
}

function TimeLeft({ call, clock }: Pick<CallViewProps, 'call' | 'clock'>): ReactElement {
  const [nowMs, setNowMs] = useState(() => clock.getTime());
  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.getTime()), SECOND_MS);
    return () => clearInterval(timer);
  }, [clock]);
  return <>Call ends in {formatTimeLeft(call.expiresAt, nowMs)}</>;
}

export function CallView({
  call,
  clock,
  localStream,
  onHangUp,
  onClose,
}: CallViewProps): ReactElement {
  if (call.hasEnded) return <StatusView {...FINAL_STATUSES[call.status]} onClose={onClose} />;
  if (call.status === 'door_opened')
    return <StatusView {...DOOR_OPENED_STATUS} onClose={onHangUp} />;

  const isTalking = call.status === 'answered';
  return (
    <>
      <SelfView stream={localStream} isTalking={isTalking} />
      <StatusText title={isTalking ? 'You’re connected' : 'Calling…'} message={call.unitLabel} />
      <p className="text-center text-base text-secondary tabular-nums">
        {isTalking ? <TimeLeft call={call} clock={clock} /> : 'Please face the camera.'}
      </p>
      <KeyButton
        variant="destructive"
        icon={PhoneOff}
        className="w-64 self-center"
        onClick={onHangUp}
      >
        {isTalking ? 'End call' : 'Cancel'}
      </KeyButton>
    </>
  );
}
