import {
  Badge,
  Card,
  Column,
  IconCircle,
  Row,
  Sheet,
  Text,
  useIsNarrowLayout,
} from '@serambi/ui-mobile';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

const FEATURE_ICONS = { facilities: 'tennisball-outline', fees: 'card-outline' } as const;

export function ComingSoonCard({ feature }: { feature: keyof typeof FEATURE_ICONS }): ReactElement {
  const { t } = useTranslation('more');
  const [isOpen, setIsOpen] = useState(false);
  const isNarrow = useIsNarrowLayout();
  const title = t(`${feature}.title`);
  const badge = (
    <Row>
      <Badge label={t('comingSoon')} />
    </Row>
  );

  return (
    <Column style={{ flexGrow: 1, flexBasis: isNarrow ? '100%' : 0 }}>
      <Card gap="sm" style={styles.card} onPress={() => setIsOpen(true)}>
        <IconCircle icon={FEATURE_ICONS[feature]} tone="info" />
        <Text variant="bodyStrong">{title}</Text>
        {badge}
      </Card>
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <Card gap="md" style={styles.description}>
          <IconCircle icon={FEATURE_ICONS[feature]} tone="info" size={72} />
          {badge}
          <Text align="center">{t(`${feature}.message`)}</Text>
          <Text variant="secondary" color="textSecondary" align="center">
            {t(`${feature}.meanwhile`)}
          </Text>
        </Card>
      </Sheet>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  description: { alignItems: 'center', paddingVertical: 28 },
});
