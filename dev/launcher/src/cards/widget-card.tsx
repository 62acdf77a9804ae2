import {
  splitIntoRows,
  type WidgetTile,
} from '@serambi/mobile/src/features/widgets/runtime/widget-view';
import { Card, IconCircle, Logo } from '@serambi/ui-web';
import { DOOR_KIND_ICONS } from '@serambi/web/src/features/doors/door-kinds';
import { Check, Ellipsis, TriangleAlert } from 'lucide-react';
import type { ReactElement } from 'react';
import { useWidget } from '../phone/use-widget';

const APPEARANCES = {
  ready: { tile: 'bg-surface text-secondary', circle: '', icon: null },
  opening: {
    tile: 'bg-accent-surface text-accent',
    circle: 'bg-accent text-on-accent',
    icon: Ellipsis,
  },
  opened: {
    tile: 'bg-success-surface text-success',
    circle: 'bg-success text-on-accent',
    icon: Check,
  },
  failed: {
    tile: 'bg-warning-surface text-warning',
    circle: 'bg-warning text-on-accent',
    icon: TriangleAlert,
  },
};

interface TileButtonProps {
  tile: WidgetTile;
  isTall: boolean;
  onClick(): void;
}

function TileButton({ tile, isTall, onClick }: TileButtonProps): ReactElement {
  const appearance = APPEARANCES[tile.status];
  const shapeClasses = isTall ? 'flex-col justify-between p-3' : 'items-center gap-1.5 px-2';
  return (
    <button
      type="button"
      aria-label={`${tile.name}, ${tile.label}`}
      className={`flex min-w-0 flex-1 rounded-card border text-left transition active:scale-[0.97] ${shapeClasses} ${appearance.tile}`}
      onClick={onClick}
    >
      <IconCircle
        icon={appearance.icon ?? DOOR_KIND_ICONS[tile.kind]}
        className={`${isTall ? '' : 'size-8'} ${appearance.circle}`}
      />
      <span className="min-w-0 max-w-full">
        <span className="block truncate text-label text-primary">{tile.name}</span>
        <span className="block truncate text-caption">{tile.label}</span>
      </span>
    </button>
  );
}

export function WidgetCard({ previewUrl }: { previewUrl: string }): ReactElement {
  const { view, tapDoor } = useWidget(previewUrl);
  return (
    <Card
      title="Home-screen widget"
      description="Set it up on the phone, under More › Door widget."
    >
      <div className="rounded-card bg-inverse-surface p-4">
        <div className="mx-auto flex h-[152px] max-w-[350px] flex-col gap-2 rounded-3xl bg-background p-2">
          {view?.type === 'doors' ? (
            splitIntoRows(view.tiles).map((row, _index, rows) => (
              <div key={row[0]?.id} className="flex flex-1 gap-2">
                {row.map((tile) => (
                  <TileButton
                    key={tile.id}
                    tile={tile}
                    isTall={rows.length === 1}
                    onClick={() => tapDoor(tile.id)}
                  />
                ))}
              </div>
            ))
          ) : (
            <div className="m-auto flex flex-col items-center gap-2">
              <Logo />
              <p className="text-label text-secondary">{view?.title}</p>
            </div>
          )}
        </div>
      </div>
    </Card>
  );
}
