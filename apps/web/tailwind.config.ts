import { tailwindPreset } from '@serambi/ui-web/tailwind-preset';
import type { Config } from 'tailwindcss';
import createPlugin from 'tailwindcss/plugin.js';

export default {
  presets: [tailwindPreset],
  // A touch screen would keep the last pressed key highlighted.
  future: { hoverOnlyWhenSupported: true },
  content: ['./src/**/*.{ts,tsx}', '../../packages/ui-web/src/**/*.{ts,tsx}'],
  plugins: [
    createPlugin(({ addVariant }) => addVariant('wide', '@container (orientation: landscape)')),
  ],
} satisfies Config;
