import { radii } from '@serambi/design-tokens';
import { Column, Row, Skeleton } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

const BUBBLE_WIDTHS = ['62%', '74%', '48%'] as const;

export function MessageListSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('loading')} gap="sm">
      {BUBBLE_WIDTHS.map((width, index) => (
        <Row key={width} justify={index % 2 === 0 ? 'flex-start' : 'flex-end'}>
          <Skeleton width={width} height={58} radius={radii.button} />
        </Row>
      ))}
    </Column>
  );
}
