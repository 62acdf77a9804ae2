import { brightness } from '@serambi/mobile/src/adapters/brightness';
import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

const SYSTEM_LEVEL = 0.3;
const mockScreen = { level: SYSTEM_LEVEL, systemLevel: SYSTEM_LEVEL };

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockScreen.level,
  setBrightnessAsync: async (level) => Object.assign(mockScreen, { level }),
  restoreSystemBrightnessAsync: async () =>
    Object.assign(mockScreen, { level: mockScreen.systemLevel }),
}));

function setAppState(state) {
  AppState.currentState = state;
  for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
}

function expectLevel(expectedLevel) {
  return waitFor(() => expect(mockScreen.level).toBe(expectedLevel));
}

test('brightness is raised only while it is requested and the app is in the foreground', async () => {
  setAppState('active');
  const restoreBrightness = brightness.raiseBrightness();
  await expectLevel(1);
  setAppState('background');
  await expectLevel(SYSTEM_LEVEL);
  setAppState('active');
  await expectLevel(1);
  restoreBrightness();
  await expectLevel(SYSTEM_LEVEL);
});
