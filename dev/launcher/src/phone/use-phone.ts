import { useState } from 'react';

const STORAGE_KEY = 'launcher/phone';

interface PhoneState {
  /** The preview keeps its storage by frame name, so a new name is a new install. */
  frameName: string;
  loginKey?: string;
  /** The URL fragment with which the preview signs in. */
  fragment?: string;
}

export interface Phone extends PhoneState {
  reinstallApp(login?: { loginKey: string; fragment: string }): void;
}

function readStoredState(): PhoneState {
  return JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? 'null') ?? { frameName: 'phone' };
}

/** The framed phone's install, which survives a reload of the launcher. */
export function usePhone(): Phone {
  const [state, setState] = useState(readStoredState);
  return {
    ...state,
    reinstallApp(login) {
      const frameName = `phone-${Date.now()}`;
      sessionStorage.setItem(STORAGE_KEY, JSON.stringify({ frameName, loginKey: login?.loginKey }));
      setState({ frameName, ...login });
    },
  };
}
