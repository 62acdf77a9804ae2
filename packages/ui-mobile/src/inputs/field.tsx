import type { ReactElement, ReactNode } from 'react';
import { Icon } from '../primitives/icon';
import { Column, Row } from '../primitives/layout';
import { Text } from '../primitives/text';

interface FieldMessageProps {
  message: string;
  severity?: 'error' | 'warning';
}

export function FieldMessage({ message, severity = 'error' }: FieldMessageProps): ReactElement {
  const isError = severity === 'error';
  const color = isError ? 'accent' : 'warning';
  return (
    <Row
      accessible
      role={isError ? 'alert' : 'status'}
      aria-live="polite"
      gap="xs"
      align="flex-start"
    >
      <Icon name={isError ? 'alert-circle' : 'warning'} size={17} color={color} />
      <Text variant="secondary" color={color}>
        {message}
      </Text>
    </Row>
  );
}

export interface FieldProps {
  label: string;
  /** Follows the label in a lighter style, such as "(optional)". */
  labelSuffix?: string;
  isLabelHidden?: boolean;
  /** One of `error`, `warning` and `hint` is shown, in that precedence. */
  error?: string;
  warning?: string;
  hint?: string;
  counter?: string;
  children: ReactNode;
}

/** The label and messages around any form control. */
export function Field({
  label,
  labelSuffix,
  isLabelHidden,
  error,
  warning,
  hint,
  counter,
  children,
}: FieldProps): ReactElement {
  const message = error || warning;
  return (
    <Column style={{ gap: 6 }}>
      {!isLabelHidden && (
        <Row gap="sm" justify="space-between">
          <Text variant="label">
            {label}
            {labelSuffix ? (
              <Text variant="secondary" color="textSecondary">{` ${labelSuffix}`}</Text>
            ) : null}
          </Text>
          {counter ? (
            <Text variant="secondary" color="textSecondary" isTabular style={{ flexShrink: 0 }}>
              {counter}
            </Text>
          ) : null}
        </Row>
      )}
      {children}
      {message ? <FieldMessage message={message} severity={error ? 'error' : 'warning'} /> : null}
      {!message && hint ? (
        <Text variant="secondary" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
