import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { createRandom } from "#core/common/random.js";
import { colors } from "#src/theme/palette.js";
import { accents } from "../DisplayBoard/theme.js";

const PIECE_COLORS = [accents.gold, colors.inverse, accents.mint, accents.bronze, accents.sky];
const PIECE_COUNT = 46;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

// A spiral spreads the pieces evenly around a clear centre.
const random = createRandom(7);
const PIECES = Array.from({ length: PIECE_COUNT }, (_, index) => {
  const distance = 33 + (index / PIECE_COUNT) * 34;
  const x = Math.cos(index * GOLDEN_ANGLE) * distance;
  const y = Math.sin(index * GOLDEN_ANGLE) * distance;
  return {
    width: index % 3 === 0 ? 1.5 : 2.6 + random() * 1.6,
    fill: PIECE_COLORS[index % PIECE_COLORS.length],
    transform: `translate(${x.toFixed(1)} ${y.toFixed(1)}) rotate(${Math.round(random() * 180)})`,
  };
});

const Confetti = () => (
  <View aria-hidden style={StyleSheet.absoluteFill}>
    <Svg width="100%" height="100%" viewBox="-50 -50 100 100" preserveAspectRatio="xMidYMid slice">
      {PIECES.map((piece, index) => (
        <Rect key={index} height={1.5} rx={0.75} {...piece} />
      ))}
    </Svg>
  </View>
);

export default memo(Confetti);
