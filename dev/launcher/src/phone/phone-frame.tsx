import { EmptyState } from '@serambi/ui-web';
import { Hammer, Smartphone } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import type { Phone } from './use-phone';

interface PhoneFrameProps {
  phone: Phone;
  previewUrl: string | null;
}

const LOADING_STATE = {
  icon: Hammer,
  title: 'Starting the app',
  message: 'The first build takes about a minute.',
};

const UNAVAILABLE_STATE = {
  icon: Smartphone,
  title: 'Only the API is running',
  message: 'Run “npm run dev” for the phone app and the console.',
};

export function PhoneFrame({ phone, previewUrl }: PhoneFrameProps): ReactElement {
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <section
      aria-label="Phone"
      className="top-4 mx-auto w-[410px] max-w-full shrink-0 rounded-[44px] bg-inverse-surface p-2.5 shadow-overlay lg:sticky"
    >
      <div className="relative grid h-[clamp(568px,100vh-52px,844px)] place-items-center overflow-hidden rounded-[34px] bg-background">
        {!isLoaded && <EmptyState {...(previewUrl ? LOADING_STATE : UNAVAILABLE_STATE)} />}
        {previewUrl && (
          <iframe
            title="Phone app"
            name={phone.frameName}
            src={`${previewUrl}/${phone.fragment ?? ''}`}
            allow="autoplay; camera; microphone; clipboard-read; clipboard-write"
            className={`absolute inset-0 size-full ${isLoaded ? '' : 'opacity-0'}`}
            onLoad={() => setIsLoaded(true)}
          />
        )}
      </div>
    </section>
  );
}
