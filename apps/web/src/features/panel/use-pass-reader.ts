import { createOpenRequest } from '@serambi/api-client';
import { parsePassCode } from '@serambi/contracts/passes';
import { useEffect, useEffectEvent } from 'react';
import { getActiveCall, type ScanResult } from './panel-reducer';
import type { PanelConnection } from './use-panel-connection';

/** A USB scanner types a whole code far faster than a person, then presses Enter. */
const MAX_KEY_INTERVAL_MS = 300;
const MIN_SCANNED_LENGTH = 12;

function subscribeToScanner(onScan: (text: string) => void): () => void {
  let text = '';
  let lastKeyTime = 0;
  const handleKey = (event: KeyboardEvent): void => {
    if (event.target instanceof HTMLInputElement) return;
    if (event.timeStamp - lastKeyTime > MAX_KEY_INTERVAL_MS) text = '';
    lastKeyTime = event.timeStamp;
    if (event.key.length === 1) text += event.key;
    if (event.key !== 'Enter') return;
    if (text.length >= MIN_SCANNED_LENGTH) {
      // Enter would otherwise press the focused button.
      event.preventDefault();
      onScan(text);
    }
    text = '';
  };
  window.addEventListener('keydown', handleKey);
  return () => window.removeEventListener('keydown', handleKey);
}

/** Listens for a USB scanner, and returns the function that presents a code from the camera. */
export function usePassReader({ api, screen, dispatch }: PanelConnection): (text: string) => void {
  async function sendScan(scanId: string, text: string): Promise<ScanResult> {
    const code = parsePassCode(text);
    if (!code) return { result: 'denied', reason: 'unknown_code' };
    const request = createOpenRequest(api);
    const response = await api.http
      .POST('/hardware/scans', { ...request, body: { ...request.body, scanId, code } })
      .catch(() => null);
    return response?.data ?? 'no_reply';
  }

  async function presentCode(text: string): Promise<void> {
    if (getActiveCall(screen) || (screen.name === 'scan' && screen.result === 'pending')) return;
    const scanId = crypto.randomUUID();
    dispatch({ type: 'navigated', screen: { name: 'scan', scanId, result: 'pending' } });
    dispatch({ type: 'scanSettled', scanId, result: await sendScan(scanId, text) });
  }

  const handleScan = useEffectEvent(presentCode);
  useEffect(() => subscribeToScanner((text) => handleScan(text)), []);
  return presentCode;
}
