import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../styles/theme';

const VIEW_WIDTH = 300;
const VIEW_HEIGHT = 160;
const WINDOW_X_POSITIONS = [28, 78, 128];
const RIDER_X_POSITIONS = [49, 99, 149, 205];
const WHEEL_X_POSITIONS = [72, 228];
const STRIPE_BLOCK_COUNT = 10;

export function Minibus({ width }) {
  const { gold, green, red, ink, sky, silver, white, groundShadow } = useTheme().colors;
  const stripeColors = [red, white, green];

  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
    >
      <Ellipse cx={150} cy={148} rx={140} ry={7} fill={groundShadow} />
      <Rect x={52} y={8} width={46} height={18} rx={5} fill={red} />
      <Rect x={102} y={2} width={38} height={24} rx={5} fill={green} />
      <Rect x={144} y={12} width={42} height={14} rx={5} fill={white} />
      <Rect x={38} y={24} width={170} height={4} rx={2} fill={ink} />
      <Path
        d="M14 48q0-17 17-17h192q13 0 20 11l25 38q20 6 20 24v14q0 11-11 11H25q-11 0-11-11z"
        fill={gold}
      />
      {WINDOW_X_POSITIONS.map((x) => (
        <Rect key={x} x={x} y={44} width={43} height={34} rx={6} fill={ink} />
      ))}
      <Path d="M186 44h34q6 0 10 6l18 28h-62q-6 0-6-6V50q0-6 6-6z" fill={ink} />
      {RIDER_X_POSITIONS.map((x) => (
        <G key={x} fill={sky}>
          <Circle cx={x} cy={60} r={7} />
          <Path d={`M${x - 13} 78q13-17 26 0z`} />
        </G>
      ))}
      <Rect x={14} y={89} width={256} height={9} fill={ink} />
      {Array.from({ length: STRIPE_BLOCK_COUNT }, (_value, index) => (
        <Rect
          key={index}
          x={19 + index * 25}
          y={89}
          width={19}
          height={9}
          fill={stripeColors[index % stripeColors.length]}
        />
      ))}
      <Rect x={276} y={98} width={12} height={10} rx={3} fill={white} />
      {WHEEL_X_POSITIONS.map((x) => (
        <G key={x}>
          <Circle cx={x} cy={127} r={21} fill={ink} />
          <Circle cx={x} cy={127} r={9} fill={silver} />
        </G>
      ))}
    </Svg>
  );
}
