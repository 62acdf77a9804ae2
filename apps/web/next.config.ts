import type { NextConfig } from 'next';

const config: NextConfig = {
  output: 'export',
  // `npm test` checks the types of every workspace.
  typescript: { ignoreBuildErrors: true },
  devIndicators: false,
  agentRules: false,
  experimental: {
    agentUpgrade: false,
    // Without it, a link that is followed offline loads the browser's error page.
    useOffline: true,
  },
};

export default config;
