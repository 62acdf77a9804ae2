import { brand } from '@serambi/design-tokens';
import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { Row } from '../primitives/layout';
import { Text } from '../primitives/text';

interface LogoProps {
  size?: number;
  hasWordmark?: boolean;
}

export function Logo({ size = 32, hasWordmark = true }: LogoProps): ReactElement {
  return (
    <Row accessible role="img" aria-label={brand.name} gap="sm">
      <Svg width={size} height={size} viewBox={brand.viewBox}>
        <Rect
          width={brand.tileSize}
          height={brand.tileSize}
          rx={brand.tileRadius}
          fill={brand.tileColor}
        />
        <Path d={brand.roofPath} fill={brand.markColor} />
        <Path d={brand.doorPath} fill={brand.markColor} />
      </Svg>
      {hasWordmark && (
        <Text
          variant="subtitle"
          allowFontScaling={false}
          style={{ fontSize: size * 0.65, lineHeight: size }}
        >
          {brand.name}
        </Text>
      )}
    </Row>
  );
}
