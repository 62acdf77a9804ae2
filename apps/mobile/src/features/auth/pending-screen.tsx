import { spacing } from '@serambi/design-tokens';
import {
  Badge,
  Banner,
  Button,
  Column,
  IconCircle,
  ListGroup,
  ListRow,
  Screen,
  Text,
} from '@serambi/ui-mobile';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useResident } from '../../common/resident/resident-context';
import { DataSection } from '../account/data-section';
import { EmailRow } from '../account/email-row';
import { SignOutButton } from '../account/sign-out-button';
import { ContactList } from '../more/contact-list';
import { BrandHeader } from './brand-header';

const STATUS_STYLES = {
  pending: { icon: 'hourglass-outline', tone: 'warning' },
  rejected: { icon: 'close-circle-outline', tone: 'accent' },
  removed: { icon: 'exit-outline', tone: 'neutral' },
} as const;

export function PendingScreen(): ReactElement | null {
  const { t } = useTranslation(['auth', 'common']);
  const { status, rejectReason, role, unit, estate } = useResident();
  if (status === 'approved') return null;
  const { icon, tone } = STATUS_STYLES[status];
  const editButton = (
    <Button
      variant={status === 'pending' ? 'tinted' : 'primary'}
      label={t(status === 'removed' ? 'pending.registerAgain' : 'pending.editDetails')}
      onPress={() => router.navigate('/application')}
    />
  );

  return (
    <Screen header={<BrandHeader />} footer={status !== 'pending' && editButton}>
      <Column align="center" gap="md" aria-live="polite" style={{ paddingVertical: spacing.lg }}>
        <IconCircle icon={icon} tone={tone} size={88} />
        <Text role="heading" variant="title" align="center">
          {t(`pending.${status}.title`)}
        </Text>
        <Text color="textSecondary" align="center">
          {t(`pending.${status}.message`)}
        </Text>
      </Column>
      {status === 'rejected' && rejectReason ? (
        <Banner tone="warning" title={t('pending.reason')} message={rejectReason} />
      ) : null}
      <ListGroup>
        <ListRow
          icon="business-outline"
          title={estate.name}
          subtitle={`${t('common:unitAddress', unit)} · ${t(`roles.${role}`)}`}
          isTrailingWide
          trailing={<Badge tone={tone} label={t(`pending.${status}.badge`)} />}
        />
        <EmailRow onPress={() => router.navigate('/confirm-email')} />
      </ListGroup>
      {status === 'pending' && editButton}
      <ContactList contacts={estate.contacts.filter(({ kind }) => kind === 'management')} />
      <DataSection />
      <SignOutButton />
    </Screen>
  );
}
