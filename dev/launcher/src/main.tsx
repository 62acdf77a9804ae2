import '@fontsource-variable/plus-jakarta-sans/index.css';
import '@serambi/web/src/app/globals.css';
import { Providers } from '@serambi/web/src/common/providers';
import { createRoot } from 'react-dom/client';
import { LauncherPage } from './launcher-page';

createRoot(document.getElementById('root') as HTMLElement).render(
  <Providers>
    <LauncherPage />
  </Providers>,
);
