import Svg, { Circle, G, Path } from "react-native-svg";
import { colors } from "#src/theme/palette.js";

/** The three-legged trivet mark. assets/mark.svg holds the same drawing for the app icons. */
const Logo = ({ size = 40, color = colors.inverse }) => (
  <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
    <G stroke={color} strokeWidth={7} strokeLinecap="round" fill="none">
      <Circle cx={50} cy={57} r={25} />
      <Path d="M50 57V16M50 57L14.5 77.5M50 57l35.5 20.5" />
    </G>
    <G fill={color}>
      <Circle cx={50} cy={57} r={9} />
      <Circle cx={50} cy={16} r={7.5} />
      <Circle cx={14.5} cy={77.5} r={7.5} />
      <Circle cx={85.5} cy={77.5} r={7.5} />
    </G>
  </Svg>
);

export default Logo;
