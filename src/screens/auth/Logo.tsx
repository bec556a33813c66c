import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { THEMES } from '../../theme/theme';

type LogoProps = { size?: number };

// The mark keeps its colours in dark mode.
const { header: inkColor, highlight: tileColor } = THEMES.light.colors;

export function Logo({ size = 72 }: LogoProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 72 72">
        <Rect width={72} height={72} rx={16} fill={tileColor} />
        <Rect x={27} y={21} width={18} height={12} rx={5} fill={inkColor} />
        <Path
          d="M11 18h18M43 18h18M20 18v8h32v-8M23 42l-7 13M32 42l-2 15M40 42l2 15M49 42l7 13"
          fill="none"
          stroke={inkColor}
          strokeWidth={3.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
