import { toEstateTime } from '@serambi/contracts/common';
import { PressableScale, TabScreen } from '@serambi/ui-mobile';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthenticatedAvatar } from '../../common/images/authenticated-image';
import { createRefreshHandler } from '../../common/queries/paged-list-props';
import { useResident } from '../../common/resident/resident-context';
import { useNow } from '../../common/time/use-now';
import { UnitStatusBanner } from '../account/unit-status-banner';
import { CommunityCard } from '../community/community-card';
import { DoorTiles } from '../doors/door-tiles';
import { LatestNoticeCard } from '../notices/latest-notice-card';
import { PassQuickActions } from '../passes/pass-quick-actions';

function getDayPeriod(now: number): 'morning' | 'afternoon' | 'evening' {
  const hour = toEstateTime(now).getHours();
  if (hour >= 18 || hour < 4) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation(['home', 'common', 'more']);
  const { name, photoUrl, unit, estate } = useResident();
  const queryClient = useQueryClient();
  const now = useNow();
  const features = estate.enabledFeatures;

  return (
    <TabScreen
      overline={`${estate.name} · ${t('common:unitAddress', unit)}`}
      title={t(`greeting.${getDayPeriod(now)}`)}
      onRefresh={createRefreshHandler(() => queryClient.refetchQueries({ type: 'active' }))}
      actions={
        <PressableScale aria-label={t('more:account')} onPress={() => router.navigate('/account')}>
          <AuthenticatedAvatar name={name} path={photoUrl} size={44} tone="accent" />
        </PressableScale>
      }
    >
      <UnitStatusBanner />
      {features.includes('access') && <DoorTiles />}
      {features.includes('passes') && <PassQuickActions />}
      {features.includes('notices') && <LatestNoticeCard />}
      {features.includes('community') && <CommunityCard />}
    </TabScreen>
  );
}
