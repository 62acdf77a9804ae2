import { ListRow } from '@serambi/ui-mobile';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function WidgetSetupRow(): ReactElement {
  const { t } = useTranslation('widgets');
  return (
    <ListRow
      icon="apps-outline"
      tone="success"
      title={t('title')}
      subtitle={t('summary')}
      onPress={() => router.navigate('/widget')}
    />
  );
}
