import { hasPassEnded, type Pass } from '@serambi/contracts/passes';
import { Banner, Button, Column, FadeIn, StackScreen } from '@serambi/ui-mobile';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createRefreshHandler } from '../../../common/queries/paged-list-props';
import { useInvalidatePaths } from '../../../common/queries/use-invalidate-paths';
import { useCanGrantAccess } from '../../../common/resident/resident-context';
import { useApi } from '../../../common/session/session-context';
import { UnitStatusBanner } from '../../account/unit-status-banner';
import { copyPass } from '../form/open-pass-form';
import { createIdParams } from '../pass-queries';
import { ShareBar } from '../sharing/share-bar';
import { TicketImage } from '../sharing/ticket-image';
import { usePassSharing } from '../sharing/use-pass-sharing';
import { PassTicket } from '../ticket/pass-ticket';
import { TicketFallbackScreen } from '../ticket/ticket-fallback-screen';
import { usePassTime } from '../use-pass-time';
import { PassActions } from './pass-actions';
import { PassDetails } from './pass-details';
import { PassHistory } from './pass-history';
import { PassMenu } from './pass-menu';
import { UpcomingDates } from './upcoming-dates';

function LoadedPassScreen({ pass }: { pass: Pass }): ReactElement {
  const { t } = useTranslation('passes');
  const now = usePassTime([pass]);
  const canGrantAccess = useCanGrantAccess();
  const invalidatePaths = useInvalidatePaths();
  const { shareText, shareImage, sentDialog } = usePassSharing();
  const [isSharingImage, setIsSharingImage] = useState(false);
  const hasEnded = hasPassEnded(pass, now);

  const footer = hasEnded ? (
    <Button
      label={t('inviteAgain')}
      icon="add"
      isDisabled={!canGrantAccess}
      onPress={() => copyPass(pass)}
    />
  ) : (
    <ShareBar
      pass={pass}
      onShareText={() => shareText(pass)}
      onShareImage={() => setIsSharingImage(true)}
    />
  );

  return (
    <Column flex={1}>
      {isSharingImage && (
        <TicketImage
          pass={pass}
          onReady={(view) => shareImage(pass, view).then(() => setIsSharingImage(false))}
        />
      )}
      <StackScreen
        title={t('detail.title')}
        actions={<PassMenu pass={pass} now={now} />}
        footer={footer}
        onRefresh={createRefreshHandler(() =>
          invalidatePaths('/passes/{id}', '/passes/{id}/history'),
        )}
      >
        <UnitStatusBanner />
        <FadeIn>
          <PassTicket pass={pass} now={now} />
        </FadeIn>
        <PassActions pass={pass} now={now} />
        {!hasEnded && !pass.canRevoke && (
          <Banner tone="neutral" message={t('detail.readOnly', { name: pass.creatorName })} />
        )}
        {!hasEnded && <UpcomingDates pass={pass} now={now} />}
        <PassHistory passId={pass.id} hasEnded={hasEnded} />
        <PassDetails pass={pass} />
      </StackScreen>
      {sentDialog}
    </Column>
  );
}

export function PassScreen(): ReactElement {
  const { t } = useTranslation('passes');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApi().useQuery('get', '/passes/{id}', createIdParams(id));
  if (query.data) return <LoadedPassScreen key={id} pass={query.data} />;
  return <TicketFallbackScreen title={t('detail.title')} query={query} />;
}
