import { type IconName, ListGroup, ListRow, RadioRow, Section, Sheet } from '@serambi/ui-mobile';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../common/preferences/preferences-context';

interface ChoiceRowProps<Value extends string> {
  icon: IconName;
  title: string;
  labels: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

function ChoiceRow<Value extends string>({
  icon,
  title,
  labels,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        tone="info"
        title={title}
        subtitle={labels[value]}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <ListGroup>
          {(Object.keys(labels) as Value[]).map((option) => (
            <RadioRow
              key={option}
              label={labels[option]}
              isSelected={option === value}
              onPress={() => {
                setIsOpen(false);
                onChange(option);
              }}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}

export function DisplaySection(): ReactElement {
  const { t } = useTranslation('account');
  const { appearance, language, updatePreferences } = usePreferences();
  const system = t('preferences.system');
  return (
    <Section title={t('preferences.title')}>
      <ListGroup>
        <ChoiceRow
          icon="contrast-outline"
          title={t('preferences.appearance')}
          labels={{ system, light: t('preferences.light'), dark: t('preferences.dark') }}
          value={appearance}
          onChange={(value) => updatePreferences({ appearance: value })}
        />
        <ChoiceRow
          icon="language-outline"
          title={t('preferences.language')}
          labels={{ system, en: 'English', zh: '简体中文', ms: 'Bahasa Melayu' }}
          value={language}
          onChange={(value) => updatePreferences({ language: value })}
        />
      </ListGroup>
    </Section>
  );
}
