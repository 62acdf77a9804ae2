// Stands in for react-native-webrtc, which cannot load without its native module.
export const RTCView = 'RTCVideoView';

export const RTCPeerConnection = jest.fn(() => ({
  connectionState: 'new',
  addTrack: jest.fn(),
  addTransceiver: jest.fn(),
  close: jest.fn(),
  createOffer: async () => ({ type: 'offer', sdp: 'offer' }),
  setLocalDescription: jest.fn(),
  setRemoteDescription: jest.fn(),
}));

export const mediaDevices = {
  getUserMedia: jest.fn(async () => {
    const track = { kind: 'audio', enabled: true };
    return { getAudioTracks: () => [track], release: jest.fn() };
  }),
};
