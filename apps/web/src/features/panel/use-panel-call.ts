import { CallBroadcaster } from '@serambi/api-client';
import type { PanelCall, StartCallInput } from '@serambi/contracts/calls';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { type CaptureDevices, captureSnapshot, openLocalStream, stopStream } from './local-stream';
import { getActiveCall, HOME_SCREEN } from './panel-reducer';
import { startRingbackTone } from './ringback-tone';
import type { PanelConnection } from './use-panel-connection';

const RETRY_COUNT = 3;

interface PanelCallControls {
  localStream: MediaStream | null;
  startCall(address: StartCallInput): Promise<void>;
  hangUp(call: PanelCall): void;
}

/** Starts and ends calls, and runs their media. The camera is on from dialling until the end. */
export function usePanelCall(
  { api, realtime, screen, dispatch }: PanelConnection,
  devices: CaptureDevices,
): PanelCallControls {
  const media = useRef<{ broadcaster: CallBroadcaster; stream: Promise<MediaStream> }>(null);
  const [localStream, setLocalStream] = useState<MediaStream | null>(null);
  const activeCall = getActiveCall(screen);
  const needsMedia = screen.name === 'dial' || activeCall !== null;
  const isRinging = activeCall?.status === 'unanswered';
  const peerId = activeCall?.peerId;

  useEffect(() => {
    if (!needsMedia) return;
    const speaker = Object.assign(new Audio(), { autoplay: true });
    const stream = openLocalStream(devices);
    const broadcaster = new CallBroadcaster({
      realtime,
      localStream: stream,
      createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
      onAudioTrack(track) {
        speaker.srcObject = new MediaStream([track]);
      },
    });
    media.current = { broadcaster, stream };
    void stream.then(setLocalStream);
    return () => {
      broadcaster.close();
      speaker.srcObject = null;
      void stream.then(stopStream);
    };
  }, [realtime, devices, needsMedia]);

  useEffect(() => {
    if (peerId) media.current?.broadcaster.closeOtherLinks(peerId);
  }, [peerId]);

  useEffect(() => (isRinging ? startRingbackTone() : undefined), [isRinging]);

  const callEnding = api.useMutation('post', '/hardware/calls/{id}/end', { retry: RETRY_COUNT });
  const snapshotUpload = useMutation({
    retry: RETRY_COUNT,
    mutationFn: ({ id, file }: { id: string; file: Blob }) =>
      api.uploadFile('/hardware/calls/{id}/snapshot', { file, params: { path: { id } } }),
  });

  return {
    localStream,
    async startCall(address) {
      const { data: call } = await api.http.POST('/hardware/calls', { body: address });
      if (!call) return;
      // A call goes ahead without its snapshot.
      void media.current?.stream.then(captureSnapshot).then(
        (file) => file && snapshotUpload.mutate({ id: call.id, file }),
        () => undefined,
      );
      dispatch({ type: 'callReceived', call });
    },
    hangUp({ id }) {
      callEnding.mutate({ params: { path: { id } } });
      dispatch({ type: 'navigated', screen: HOME_SCREEN });
    },
  };
}
