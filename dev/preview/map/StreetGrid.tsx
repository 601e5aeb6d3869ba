import { MAP_PALETTES } from '@/lib/theme/mapStyles';
import { useThemeName } from '@/lib/theme/useColors';
import { toRadians } from '@/lib/utils/distance';
import { useId } from 'react';

import type { Viewport } from './viewport';

/** The side of the repeated drawing, in its own units. */
const TILE_SIZE = 720;
const MIN_TILE_PIXELS = 560;
const ROTATION_DEGREES = -17;
const STREET_OFFSETS = [0, 55, 120, 175, 245, 300, 360, 425, 480, 545, 600, 665, TILE_SIZE];
const STREETS = STREET_OFFSETS.map((offset) => `M${offset} 0V720M0 ${offset}H720`).join('');
const AVENUES = 'M175 0V720M545 0V720M0 245H720';
const PARKS = 'M55 55h65v65h-65zM360 300h65v60h-65zM600 120h65v55h-65zM245 600h115v65h-115z';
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
        <path d={PARKS} fill={park} />
        <path d={STREETS} stroke={road} strokeWidth={6} />
        <path d={RIVER} stroke={water} strokeWidth={38} fill="none" />
        <path d={AVENUES} stroke={road} strokeWidth={14} />
      </pattern>
      {[land, `url(#${patternId})`].map((fill) => (
        <rect key={fill} x="-50%" y="-50%" width="100%" height="100%" fill={fill} />
      ))}
    </>
  );
}
