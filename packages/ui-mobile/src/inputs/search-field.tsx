import type { ReactElement } from 'react';
import { IconButton } from '../buttons/icon-button';
import { Icon } from '../primitives/icon';
import { useUiConfig } from '../theme/ui-config-provider';
import { TextField, type TextFieldProps } from './text-field';

interface SearchFieldProps extends Omit<TextFieldProps, 'leading' | 'trailing'> {
  value: string;
  onChangeText: (text: string) => void;
}

/** `label` is the accessible name and the default placeholder. */
export function SearchField(props: SearchFieldProps): ReactElement {
  const { labels } = useUiConfig();
  return (
    <TextField
      isLabelHidden
      role="searchbox"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search-outline" size={20} color="textSecondary" />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            color="textSecondary"
            accessibilityLabel={labels.clear}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
