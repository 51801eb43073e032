import Svg, { Circle, G, Path } from 'react-native-svg';

const COLORS = {
  body: '#F5A93B',
  feather: '#D9772B',
  belly: '#FFE6BD',
  leg: '#C65F1E',
  beak: '#A93A18',
  eye: '#2B2219',
};

/** Pip, the lark. Decorative: screen readers skip it. */
export default function Mascot({ size, hasClosedEyes }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 120 120" aria-hidden>
      <Path d="M50 103v10M68 103v10" stroke={COLORS.leg} strokeWidth={4} strokeLinecap="round" />
      <Path d="M2 54l20 14 8 22C12 85 3 72 2 54z" fill={COLORS.feather} />
      <Path
        d="M57 23C48 13 47 8 52 5c6 4 10 10 12 18zM64 23c0-10 4-16 10-16 1 6 0 12-2 17z"
        fill={COLORS.feather}
      />
      <Circle cx={60} cy={63} r={43} fill={COLORS.body} />
      <Path
        d="M38 99.9C30 76 48 56 69 56c15 0 26 9 31.2 22.3A43 43 0 0 1 38 99.9z"
        fill={COLORS.belly}
      />
      <Path d="M24 62c16-2 26 0 26 12 0 10-5 15-16 14-7-6-10-15-10-26z" fill={COLORS.feather} />
      <Path d="M70 56l15-1-6 11z" fill={COLORS.beak} />
      {hasClosedEyes ? (
        <Path
          d="M56 48q6 6 12 0M81 46q5 5 10 0"
          fill="none"
          stroke={COLORS.eye}
          strokeWidth={3}
          strokeLinecap="round"
        />
      ) : (
        <G fill={COLORS.eye}>
          <Circle cx={62} cy={49} r={5} />
          <Circle cx={86} cy={47} r={4.5} />
        </G>
      )}
    </Svg>
  );
}
