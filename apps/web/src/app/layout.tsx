import '@fontsource-variable/plus-jakarta-sans/index.css';
import './globals.css';
import { brand, brandSvg } from '@serambi/design-tokens';
import type { Metadata } from 'next';
import type { PropsWithChildren, ReactElement } from 'react';
import { Providers } from '../common/providers';

export const metadata: Metadata = {
  title: { default: brand.name, template: `%s · ${brand.name}` },
  icons: `data:image/svg+xml,${encodeURIComponent(brandSvg)}`,
  robots: { index: false },
};

export default function RootLayout({ children }: PropsWithChildren): ReactElement {
  return (
    <html lang="en-SG" suppressHydrationWarning>
      <body className="bg-background text-body text-primary antialiased print:bg-white motion-reduce:[&_*]:!animate-none motion-reduce:[&_*]:!transition-none">
        <Providers>{children}</Providers>
      </body>
    </html>
  );
}
