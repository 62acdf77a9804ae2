import { CallViewer, INITIAL_VIEWER_STATE, type ViewerState } from '@serambi/api-client';
import { useEffect, useRef, useState } from 'react';
import { useAdapters } from '../../common/adapters-context';
import { useSession } from '../../common/session/session-context';
import type { Microphone } from '../../ports/call-media';
import type { CallState } from './call-reducer';

export interface CallMediaState extends ViewerState {
  isMicrophoneRefused: boolean;
  isMuted: boolean;
  toggleMute(): void;
}

/** Receives the panel's video while mounted, and adds audio once the call is answered. */
export function useCallMedia({ call, phase }: CallState): CallMediaState {
  const { callMedia } = useAdapters();
  const { realtime } = useSession();
  const [{ videoSessionId, iceServers }] = useState(call);
  const viewer = useRef<CallViewer>(null);
  const [viewerState, setViewerState] = useState(INITIAL_VIEWER_STATE);
  const [microphone, setMicrophone] = useState<Microphone | 'refused' | null>(null);
  const [isMuted, setIsMuted] = useState(false);
  const isTalking = phase === 'talking';

  useEffect(() => {
    viewer.current = new CallViewer({
      videoSessionId,
      iceServers,
      realtime,
      createPeerConnection: callMedia.createPeerConnection,
      onStateChange: setViewerState,
    });
    return () => viewer.current?.close();
  }, [callMedia, realtime, videoSessionId, iceServers]);

  useEffect(() => {
    if (!isTalking) return;
    let isActive = true;
    const stopAudioSession = callMedia.startAudioSession();
    const request = callMedia.openMicrophone().catch(() => null);
    void request.then((result) => {
      if (!isActive) return;
      setMicrophone(result ?? 'refused');
      viewer.current?.enableAudio(result?.stream ?? null);
    });
    return () => {
      isActive = false;
      stopAudioSession();
      void request.then((result) => result?.release());
    };
  }, [callMedia, isTalking]);

  useEffect(() => {
    if (!microphone || microphone === 'refused') return;
    for (const track of microphone.stream.getAudioTracks()) track.enabled = !isMuted;
  }, [microphone, isMuted]);

  return {
    ...viewerState,
    isMicrophoneRefused: microphone === 'refused',
    isMuted,
    toggleMute: () => setIsMuted(!isMuted),
  };
}
