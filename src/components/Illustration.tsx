import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../theme';
import { ILLUSTRATION_SHAPES, type IllustrationName, type Shape } from './illustrationShapes';

export type IllustrationProps = {
  name: IllustrationName;
  badge?: 'error' | 'success';
  size?: number;
};

const BADGE_PATHS = { error: 'M111 89v12M111 110v0.5', success: 'M102 100l7 7 11-13' };

export function Illustration({ name, badge, size = 132 }: IllustrationProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const shapes: Shape[] = ILLUSTRATION_SHAPES[name];
  const fills = { paper: colors.surface, highlight: colors.highlight };
  const outlineColor = colorScheme === 'dark' ? colors.textSecondary : colors.header;

  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 132 132"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Circle cx={66} cy={66} r={66} fill={colors.border} opacity={0.65} />
        {shapes.map(({ path, fill }) => (
          <Path
            key={path}
            d={path}
            fill={fill ? fills[fill] : 'none'}
            stroke={outlineColor}
            strokeWidth={3}
          />
        ))}
        {badge && (
          <G>
            <Circle
              cx={111}
              cy={100}
              r={19}
              fill={badge === 'error' ? colors.danger : colors.success}
            />
            <Path d={BADGE_PATHS[badge]} fill="none" stroke={colors.surface} strokeWidth={4.5} />
          </G>
        )}
      </Svg>
    </View>
  );
}
