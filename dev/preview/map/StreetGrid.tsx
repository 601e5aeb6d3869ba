import { MAP_PALETTES } from '@/lib/theme/mapStyles';
import { useThemeName } from '@/lib/theme/useColors';
import { toRadians } from '@/lib/utils/distance';
import { useId } from 'react';

import type { Viewport } from './viewport';

/** The side of the repeated drawing, in its own units. */
const TILE_SIZE = 720;
const MIN_TILE_PIXELS = 480;
const ROTATION_DEGREES = -17;
const STREET_OFFSETS = [0, 55, 120, 175, 245, 300, 360, 425, 480, 545, 600, 665];
const STREET_WIDTH = 7;
const PARK_INDEXES = [13, 58, 77, 122];
const BLOCK_SIDES = STREET_OFFSETS.map((offset, index) => ({
  start: offset + STREET_WIDTH / 2,
  length: (STREET_OFFSETS[index + 1] ?? TILE_SIZE) - offset - STREET_WIDTH,
}));
const BLOCKS = BLOCK_SIDES.flatMap(({ start: x, length: width }) =>
  BLOCK_SIDES.map(({ start: y, length: height }) => ({ x, y, width, height })),
);
const AVENUES = 'M175 0V720M545 0V720M0 245H720';
const RIVER = 'M-360 480q180 -90 360 0t360 0t360 0t360 0';

/** An invented town that follows the viewport. Its blocks subdivide at each zoom level. */
export function StreetGrid({ viewport: { x, y, scale } }: { viewport: Viewport }) {
  const patternId = useId();
  const { land, road, park, water } = MAP_PALETTES[useThemeName()];
  const tilePixels = scale / 2 ** Math.floor(Math.log2(scale / MIN_TILE_PIXELS));
  // SVG transforms have single precision, so the offset is reduced to one tile here.
  const angle = toRadians(ROTATION_DEGREES);
  const offsetX = (-(x * Math.cos(angle) + y * Math.sin(angle)) * scale) % tilePixels;
  const offsetY = (-(y * Math.cos(angle) - x * Math.sin(angle)) * scale) % tilePixels;

  return (
    <>
      <pattern
        id={patternId}
        width={TILE_SIZE}
        height={TILE_SIZE}
        patternUnits="userSpaceOnUse"
        patternTransform={`rotate(${ROTATION_DEGREES}) translate(${offsetX} ${offsetY}) scale(${tilePixels / TILE_SIZE})`}
      >
        {BLOCKS.map((block, index) => (
          <rect key={index} {...block} rx={6} fill={PARK_INDEXES.includes(index) ? park : land} />
        ))}
        <path d={RIVER} stroke={water} strokeWidth={38} fill="none" />
        <path d={AVENUES} stroke={road} strokeWidth={14} />
      </pattern>
      {[road, `url(#${patternId})`].map((fill) => (
        <rect key={fill} x="-50%" y="-50%" width="100%" height="100%" fill={fill} />
      ))}
    </>
  );
}
