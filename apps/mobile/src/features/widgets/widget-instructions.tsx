import { Banner, Button, ListGroup, ListRow, Section, useToast } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../common/adapters-context';

export function WidgetInstructions(): ReactElement {
  const { t } = useTranslation('widgets');
  const { device, widget } = useAdapters();
  const { showToast } = useToast();
  const platform = device.platform === 'ios' ? 'ios' : 'android';

  async function pinWidget(): Promise<void> {
    const isRequested = await widget.requestPin?.().catch(() => false);
    if (!isRequested) showToast({ tone: 'error', message: t('instructions.pinUnsupported') });
  }

  return (
    <Section title={t('instructions.title')}>
      <ListGroup>
        <ListRow
          icon="hand-left-outline"
          title={t('instructions.hold.title')}
          subtitle={t('instructions.hold.message')}
        />
        <ListRow
          icon="add-outline"
          title={t(`instructions.${platform}.title`)}
          subtitle={t(`instructions.${platform}.message`)}
        />
      </ListGroup>
      {widget.requestPin && (
        <Button variant="tinted" icon="add" label={t('instructions.pin')} onPress={pinWidget} />
      )}
      <Banner icon="lock-closed-outline" message={t('instructions.security')} />
    </Section>
  );
}
