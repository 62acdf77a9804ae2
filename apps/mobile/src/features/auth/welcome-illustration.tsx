import { radii } from '@serambi/design-tokens';
import { useTheme } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

const LAMP_COLOR = '#FFD98A';

const SCENES = {
  light: {
    sky: '#FFE4DE',
    orb: '#FFC9A3',
    left: '#FFB0A6',
    middle: '#24364F',
    right: '#FF7F70',
    porch: '#FFFFFF',
    roof: '#C9353B',
    bush: '#2E8F6A',
    shrub: '#57B08B',
  },
  dark: {
    sky: '#182A44',
    orb: '#F3EBD3',
    left: '#2F4668',
    middle: '#0F1C2E',
    right: '#7A3B47',
    porch: '#F3E9E4',
    roof: '#FF8577',
    bush: '#17523F',
    shrub: '#237257',
  },
};

interface TowerProps {
  x: number;
  y: number;
  color: string;
  windowOpacity: number;
  litWindowIndexes: number[];
}

function Tower({ x, y, color, windowOpacity, litWindowIndexes }: TowerProps): ReactElement {
  const windows = Array.from({ length: 21 }, (_, index) => ({
    x: x + 16 + (index % 3) * 22,
    y: y + 20 + Math.floor(index / 3) * 27,
    isLit: litWindowIndexes.includes(index),
  }));
  return (
    <G>
      <Rect x={x} y={y} width={88} height={360 - y} rx={12} fill={color} />
      {windows.map(({ isLit, ...position }) => (
        <Rect
          key={`${position.x},${position.y}`}
          {...position}
          width={12}
          height={15}
          rx={3.5}
          fill={isLit ? LAMP_COLOR : '#FFFFFF'}
          opacity={isLit ? 1 : windowOpacity}
        />
      ))}
    </G>
  );
}

/** Towers behind a lit porch: by day in the light theme, by night in the dark. */
export function WelcomeIllustration(): ReactElement {
  const { colorScheme } = useTheme();
  const scene = SCENES[colorScheme];
  const windowOpacity = colorScheme === 'light' ? 0.65 : 0.16;
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: scene.sky }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 350 340"
        preserveAspectRatio="xMidYMax meet"
        style={StyleSheet.absoluteFill}
      >
        <Circle cx={284} cy={66} r={34} fill={scene.orb} />
        <Tower
          x={29}
          y={84}
          color={scene.left}
          windowOpacity={windowOpacity}
          litWindowIndexes={[0, 10, 15, 20]}
        />
        <Tower
          x={131}
          y={38}
          color={scene.middle}
          windowOpacity={0.2}
          litWindowIndexes={[0, 5, 10, 15]}
        />
        <Tower
          x={233}
          y={118}
          color={scene.right}
          windowOpacity={windowOpacity}
          litWindowIndexes={[5, 10, 15]}
        />
        <Rect x={106} y={250} width={138} height={90} fill={scene.porch} />
        <Path
          d="M86 250 175 205 264 250Z"
          fill={scene.roof}
          stroke={scene.roof}
          strokeWidth={5}
          strokeLinejoin="round"
        />
        <Path d="M150 340V296a25 25 0 0 1 50 0v44Z" fill={LAMP_COLOR} />
        <Circle cx={42} cy={338} r={42} fill={scene.bush} />
        <Circle cx={86} cy={346} r={32} fill={scene.shrub} />
        <Circle cx={306} cy={336} r={44} fill={scene.bush} />
        <Circle cx={264} cy={346} r={32} fill={scene.shrub} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: 120, borderRadius: radii.card + 8, overflow: 'hidden' },
});
