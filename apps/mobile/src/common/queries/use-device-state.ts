import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAdapters } from '../adapters-context';

/** Tells TanStack Query when the server is reachable and when the app is in the foreground. */
export function useDeviceState(): void {
  const { connectivity } = useAdapters();
  useEffect(() => {
    onlineManager.setEventListener((setOnline) => connectivity.subscribe(setOnline));
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') connectivity.checkConnection();
      focusManager.setFocused(state === 'active');
    });
    return () => subscription.remove();
  }, [connectivity]);
}
