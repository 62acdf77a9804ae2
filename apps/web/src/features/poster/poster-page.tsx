'use client';

import { buildEstateQrPayload, type Estate } from '@serambi/contracts/estates';
import { Button, Logo, PageHeader } from '@serambi/ui-web';
import { Printer } from 'lucide-react';
import { QRCodeSVG } from 'qrcode.react';
import type { ReactElement } from 'react';
import { EstateIllustration } from '../../common/estate-illustration';
import { useStaffSession } from '../auth/staff-session';

const STEPS = [
  { title: 'Get the app', detail: 'Install Serambi. It is free, with no ads.' },
  { title: 'Scan this code', detail: 'Tap “Scan estate QR” and enter your unit.' },
  { title: 'Get approved', detail: 'Management checks your details, and you’re in.' },
];

/** One A4 sheet. Every size is relative to its width, so the preview matches the print. */
function Poster({ estate }: { estate: Estate }): ReactElement {
  return (
    <article
      aria-label="Registration poster"
      className="light flex aspect-[210/296] flex-col items-center justify-between overflow-hidden rounded-card border bg-surface pt-[2.2em] text-center text-[2.4cqw] leading-snug text-primary shadow-card [print-color-adjust:exact] print:rounded-none print:border-0"
    >
      <Logo className="text-[1.6em]" />
      <div className="px-[3em]">
        <p className="font-bold uppercase tracking-widest text-accent">{estate.name}</p>
        <h2 className="mt-[0.15em] text-[2.7em] font-extrabold leading-[1.1] tracking-tight">
          Live here? Scan to register
        </h2>
      </div>
      <QRCodeSVG
        value={buildEstateQrPayload(estate.id)}
        title="Estate QR"
        level="M"
        marginSize={4}
        className="size-[18em] shrink-0 rounded-[1.2em] border"
      />
      <ol className="grid grid-cols-3 gap-[1.2em] px-[2.5em]">
        {STEPS.map(({ title, detail }, index) => (
          <li key={title}>
            <span className="mx-auto flex size-[1.9em] items-center justify-center rounded-full bg-accent font-extrabold text-on-accent">
              {index + 1}
            </span>
            <p className="mt-[0.4em] text-[1.1em] font-bold">{title}</p>
            <p className="text-[0.85em] text-secondary">{detail}</p>
          </li>
        ))}
      </ol>
      <EstateIllustration className="h-[17em] min-h-0" />
    </article>
  );
}

export function PosterPage(): ReactElement {
  const { estate } = useStaffSession();
  return (
    <>
      <style>{'@page { size: A4; margin: 0 }'}</style>
      <PageHeader
        overline="Estate"
        title="Registration poster"
        description="Put it up in lobbies and lifts. The code only names your estate: nobody gets in until you approve them."
        actions={
          <Button icon={Printer} onClick={() => window.print()}>
            Print or save as PDF
          </Button>
        }
      />
      <div className="mx-auto w-full max-w-xl [container-type:inline-size] print:max-w-none">
        <Poster estate={estate} />
      </div>
    </>
  );
}
