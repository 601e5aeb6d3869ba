import { View } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';

import { FIXED_COLORS } from '@/lib/theme/colors';

const GLOWS = [
  { id: 'primary-glow', color: FIXED_COLORS.primary, opacity: 0.3, cx: '10%', cy: '0%' },
  { id: 'secondary-glow', color: FIXED_COLORS.secondary, opacity: 0.22, cx: '100%', cy: '12%' },
];

/** The brand colours, fading out from the top of a screen. */
export function GlowBackground() {
  return (
    <View aria-hidden className="absolute inset-x-0 top-0 h-[380px]">
      <Svg width="100%" height="100%">
        <Defs>
          {GLOWS.map(({ id, color, opacity, cx, cy }) => (
            <RadialGradient key={id} id={id} cx={cx} cy={cy} fx={cx} fy={cy} r="85%">
              <Stop offset={0} stopColor={color} stopOpacity={opacity} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {GLOWS.map(({ id }) => (
          <Rect key={id} width="100%" height="100%" fill={`url(#${id})`} />
        ))}
      </Svg>
    </View>
  );
}
