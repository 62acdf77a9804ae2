import { listOccurrences, type Pass } from '@serambi/contracts/passes';
import { Button, ListGroup, ListRow, Section } from '@serambi/ui-mobile';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeFormatter } from '../../../common/time/use-time-formatter';
import { RequestButton } from './action-buttons';
import { usePassRequests } from './use-pass-requests';

const INITIAL_DATE_COUNT = 4;
const DATE_COUNT_STEP = 14;

export function UpcomingDates({ pass, now }: { pass: Pass; now: Date }): ReactElement | null {
  const { t } = useTranslation('passes');
  const time = useTimeFormatter();
  const { setDateSkipped } = usePassRequests(pass.id);
  const [visibleCount, setVisibleCount] = useState(INITIAL_DATE_COUNT);
  if (!pass.schedule) return null;

  const occurrences = listOccurrences(pass.schedule, now);
  // Skipping the only remaining date would end the pass, with no way to restore it.
  const canSkip = occurrences.filter(({ isSkipped }) => !isSkipped).length > 1;

  return (
    <Section title={t('dates.title')}>
      <ListGroup>
        {occurrences.slice(0, visibleCount).map(({ date, startsAt, endsAt, isSkipped }) => {
          const action = isSkipped ? 'restore' : 'skip';
          const day = time.formatCalendarDay(startsAt);
          const hours = t('time.range', {
            start: time.formatTime(startsAt),
            end: time.formatTime(endsAt),
          });
          return (
            <ListRow
              key={date}
              icon={isSkipped ? 'remove-circle-outline' : 'calendar-outline'}
              tone={isSkipped ? 'neutral' : 'success'}
              title={time.formatDay(startsAt)}
              subtitle={isSkipped ? t('dates.skipped') : hours}
              trailing={
                pass.canEdit &&
                (isSkipped || canSkip) && (
                  <RequestButton
                    variant="text"
                    style={null}
                    label={t(`dates.${action}.action`)}
                    accessibilityLabel={t(`dates.${action}.label`, { day })}
                    sendRequest={() =>
                      setDateSkipped(date, !isSkipped).then(() =>
                        t(`dates.${action}.done`, { day }),
                      )
                    }
                  />
                )
              }
            />
          );
        })}
      </ListGroup>
      {occurrences.length > visibleCount && (
        <Button
          variant="text"
          label={t('dates.showMore')}
          onPress={() => setVisibleCount(visibleCount + DATE_COUNT_STEP)}
        />
      )}
    </Section>
  );
}
