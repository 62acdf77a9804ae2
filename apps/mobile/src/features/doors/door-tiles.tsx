import { radii } from '@serambi/design-tokens';
import { FadeIn, ListGroup, ListRow, Row, Skeleton } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import { persistedQuery } from '../../common/queries/query-cache';
import { QueryState } from '../../common/queries/query-state';
import { useApi } from '../../common/session/session-context';
import { DoorTile } from './door-tile';

/** With more tall tiles than this, Home would have to scroll to reach New pass. */
const MAX_TALL_TILE_COUNT = 6;
/** Window widths, divided by the text scale, that two tiles need side by side. */
const MIN_WIDTHS = { tall: 260, compact: 350 };
const SKELETON_HEIGHT = 120;

export function DoorTiles(): ReactElement {
  const { t } = useTranslation(['doors', 'common']);
  const query = useApi().useQuery('get', '/doors', undefined, persistedQuery);
  const { width, fontScale } = useWindowDimensions();
  const doors = query.data?.items ?? [];
  const isSingleColumn = width / fontScale < MIN_WIDTHS.tall || doors.length === 1;
  const isCompact =
    isSingleColumn ||
    (doors.length > MAX_TALL_TILE_COUNT && width / fontScale >= MIN_WIDTHS.compact);
  const cellStyle: ViewStyle = { flexGrow: 1, flexBasis: isSingleColumn ? '100%' : '40%' };

  const skeleton = (
    <Row accessible role="progressbar" aria-label={t('common:loading')} wrap gap="md">
      {[0, 1, 2, 3].map((index) => (
        <Skeleton key={index} height={SKELETON_HEIGHT} radius={radii.card} style={cellStyle} />
      ))}
    </Row>
  );
  return (
    <QueryState query={query} skeleton={skeleton}>
      {doors.length === 0 ? (
        <ListGroup>
          <ListRow icon="key-outline" title={t('empty.title')} subtitle={t('empty.message')} />
        </ListGroup>
      ) : (
        <Row wrap gap="md" align="stretch">
          {doors.map((door, index) => (
            <FadeIn key={door.id} index={index} style={cellStyle}>
              <DoorTile door={door} isCompact={isCompact} />
            </FadeIn>
          ))}
          {!isSingleColumn && doors.length % 2 === 1 && <View style={cellStyle} />}
        </Row>
      )}
    </QueryState>
  );
}
