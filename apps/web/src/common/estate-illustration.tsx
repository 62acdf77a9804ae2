import type { ReactElement } from 'react';

const SCENE_HEIGHT = 340;
const TOWER_WIDTH = 96;
const LAMP_CLASS = 'fill-[#FFD98A]';

const TOWERS = [
  { x: 28, y: 168, className: 'fill-[#FF7F70] dark:fill-[#7A3B47]' },
  { x: 140, y: 88, className: 'fill-[#FFB0A6] dark:fill-[#2F4668]' },
  { x: 252, y: 32, className: 'fill-[#24364F] dark:fill-[#0F1C2E]' },
  { x: 364, y: 116, className: 'fill-[#FF7F70] dark:fill-[#7A3B47]' },
  { x: 476, y: 172, className: 'fill-[#FFB0A6] dark:fill-[#2F4668]' },
];

const windows = TOWERS.flatMap((tower, towerIndex) =>
  Array.from({ length: 24 }, (_, index) => ({
    x: tower.x + 18 + (index % 3) * 24,
    y: tower.y + 20 + Math.floor(index / 3) * 28,
    className: (index + towerIndex * 2) % 5 === 0 ? LAMP_CLASS : 'fill-white/50 dark:fill-white/15',
  })),
);

/** A row of towers behind a lit porch: by day in the light theme, by night in the dark. */
export function EstateIllustration({ className }: { className?: string }): ReactElement {
  return (
    <svg
      viewBox={`0 0 600 ${SCENE_HEIGHT}`}
      preserveAspectRatio="xMidYMax meet"
      aria-hidden="true"
      className={className}
    >
      <circle cx={498} cy={72} r={38} className="fill-[#FFC9A3] dark:fill-[#F3EBD3]" />
      {TOWERS.map((tower) => (
        <rect key={tower.x} width={TOWER_WIDTH} height={SCENE_HEIGHT} rx={12} {...tower} />
      ))}
      {windows.map((pane) => (
        <rect key={`${pane.x},${pane.y}`} width={12} height={16} rx={3.5} {...pane} />
      ))}
      <path d="M222 250h156v90H222Z" className="fill-[#FFF8F5]" />
      <path
        d="m198 250 102-48 102 48Z"
        strokeWidth={6}
        strokeLinejoin="round"
        className="fill-accent stroke-accent"
      />
      <path d="M274 340v-44a26 26 0 0 1 52 0v44Z" className={LAMP_CLASS} />
      {[24, 158, 442, 576].map((x) => (
        <g key={x}>
          <circle cx={x} cy={342} r={42} className="fill-[#2E8F6A] dark:fill-[#17523F]" />
          <circle
            cx={x < 300 ? x + 42 : x - 42}
            cy={348}
            r={32}
            className="fill-[#57B08B] dark:fill-[#237257]"
          />
        </g>
      ))}
    </svg>
  );
}
