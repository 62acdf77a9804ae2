import { MAX_SCANNED_LENGTH } from '@serambi/contracts/passes';
import { Button, Card, IconButton, TextField } from '@serambi/ui-web';
import { Camera, CameraOff, Search } from 'lucide-react';
import { type ReactElement, type RefObject, type SyntheticEvent, useState } from 'react';
import { usePageKeyDown } from './keyboard';

interface LookupFormProps {
  inputRef: RefObject<HTMLInputElement | null>;
  isCameraOn: boolean;
  onSubmit: (query: string) => void;
  onToggleCamera: () => void;
}

export function LookupForm({
  inputRef,
  isCameraOn,
  onSubmit,
  onToggleCamera,
}: LookupFormProps): ReactElement {
  const [text, setText] = useState('');

  // A scanner types its code and then Enter, which must never press whichever button has the focus.
  usePageKeyDown(({ key }) => {
    if (/^\S$/u.test(key)) inputRef.current?.focus();
  });

  function submitQuery(event: SyntheticEvent): void {
    event.preventDefault();
    if (text.trim()) onSubmit(text.trim());
    else inputRef.current?.focus();
    setText('');
  }

  return (
    <Card>
      <form className="flex flex-wrap items-end gap-3" onSubmit={submitQuery}>
        <TextField
          ref={inputRef}
          label="Scan or search"
          placeholder="Code, name, unit or plate"
          isLarge
          autoFocus
          autoComplete="off"
          spellCheck={false}
          enterKeyHint="search"
          maxLength={MAX_SCANNED_LENGTH}
          className="flex-[99_1_15rem]"
          value={text}
          onChange={(event) => setText(event.target.value)}
        />
        <Button type="submit" size="large" variant="secondary" icon={Search} className="grow">
          Look up
        </Button>
        <IconButton
          size="large"
          variant="outline"
          icon={isCameraOn ? CameraOff : Camera}
          label={isCameraOn ? 'Turn off the camera' : 'Scan with the camera'}
          onClick={onToggleCamera}
        />
      </form>
    </Card>
  );
}
