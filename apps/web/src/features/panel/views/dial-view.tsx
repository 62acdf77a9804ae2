import { NetworkError } from '@serambi/api-client';
import type { StartCallInput } from '@serambi/contracts/calls';
import { parseUnitNumber } from '@serambi/contracts/estates';
import { Banner } from '@serambi/ui-web';
import { useMutation } from '@tanstack/react-query';
import { Delete, Phone } from 'lucide-react';
import type { ReactElement } from 'react';
import { type ErrorMessages, getErrorText } from '../../../common/api/error-text';
import type { Block } from '../panel-reducer';
import { formatKeys, getPlaceholder } from '../unit-input';
import { KeyButton } from './key-button';
import { ViewHeading } from './view-heading';

const KEYS = [...'123456789-0', 'Backspace'];
const KEY_LABELS: Record<string, string> = { '-': 'Dash', Backspace: 'Delete' };

const ERROR_MESSAGES: ErrorMessages = {
  invalid_input: 'This block has no such unit. Check the number.',
  feature_disabled: 'Calls aren’t available. Please see the guardhouse.',
  rate_limited: 'Too many calls from this panel. Try again in a minute.',
};

function getCallErrorText(error: unknown): string {
  return error instanceof NetworkError
    ? 'No connection. Please see the guardhouse.'
    : getErrorText(error, ERROR_MESSAGES);
}

interface DialViewProps {
  block: Block;
  keys: string;
  onKeyPress(key: string): void;
  onCall(address: StartCallInput): Promise<void>;
  onBack(): void;
}

export function DialView({ block, keys, onKeyPress, onCall, onBack }: DialViewProps): ReactElement {
  const unitNumber = formatKeys(keys);
  const placeholder = getPlaceholder(unitNumber);
  const isComplete = placeholder === '' && parseUnitNumber(unitNumber) !== null;
  const { mutate, isPending, error, variables } = useMutation({ mutationFn: onCall });
  const renderKey = (key: string): ReactElement => (
    <KeyButton
      key={key}
      aria-label={KEY_LABELS[key]}
      className="min-w-14 grow text-3xl"
      onClick={() => onKeyPress(key)}
    >
      {key === 'Backspace' ? <Delete /> : key}
    </KeyButton>
  );

  return (
    <>
      <ViewHeading
        title={`Block ${block.name}`}
        message="Floor, then unit. For #03-08, press 0308."
        onBack={onBack}
      />
      <output
        aria-label="Unit number"
        className="select-none text-center font-extrabold text-[clamp(2.5rem,6.5cqh,4.5rem)] tabular-nums leading-none"
      >
        <span className="text-secondary">#</span>
        {unitNumber}
        <span aria-hidden className="font-normal text-input-border">
          {placeholder}
        </span>
      </output>
      <div className="grid grid-cols-3 gap-[clamp(0.375rem,1.1cqh,0.75rem)]">
        {KEYS.map(renderKey)}
        {block.letters.length > 0 && (
          <div className="col-span-full flex flex-wrap gap-[inherit]">
            {block.letters.map(renderKey)}
          </div>
        )}
      </div>
      <KeyButton
        variant="primary"
        icon={Phone}
        disabled={!isComplete}
        isLoading={isPending}
        onClick={() => mutate({ block: block.name, unitNumber })}
      >
        Call
      </KeyButton>
      <div className="min-h-[2.75rem]">
        {error && variables.unitNumber === unitNumber ? (
          <Banner
            tone="accent"
            className="items-center py-2 text-lg"
            message={getCallErrorText(error)}
          />
        ) : (
          <p className="text-balance text-center text-secondary text-sm">
            The unit will see you on live video. One photo is kept for 30 days, for the unit and
            management.
          </p>
        )}
      </div>
    </>
  );
}
