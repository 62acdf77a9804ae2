/** Keeps Expo and Next.js off the network: no telemetry, update checks or downloads. */
export const TOOL_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  NEXT_TELEMETRY_DISABLED: '1',
};

/** Node.js options that run TypeScript with the decorator metadata that the API needs. */
export const TYPESCRIPT_NODE_OPTIONS = ['--import', '@swc-node/register/esm-register'];
