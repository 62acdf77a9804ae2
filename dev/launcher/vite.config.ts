import createTailwindPlugin from 'tailwindcss';
import { defineConfig } from 'vite';
import tailwindConfig from '../../apps/web/tailwind.config';

// Content paths are relative to the working directory.
const content = [...tailwindConfig.content, '../../apps/web/src/{common,features/panel}/**/*.tsx'];

export default defineConfig({
  base: '/dev/',
  logLevel: 'error',
  build: { outDir: 'dist/dev', reportCompressedSize: false },
  css: { postcss: { plugins: [createTailwindPlugin({ ...tailwindConfig, content })] } },
});
