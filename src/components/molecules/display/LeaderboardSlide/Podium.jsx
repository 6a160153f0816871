import { useTranslation } from "react-i18next";
import { View } from "react-native";
import BoardText from "../BoardText/BoardText.jsx";
import { useCanvas, useCanvasStyles } from "../DisplayBoard/canvas.js";
import { accents } from "../DisplayBoard/theme.js";
import Medallion from "../Medallion/Medallion.jsx";
import { fitLineFontSize } from "#core/display/textFit.js";
import { styles as canvasStyles } from "./styles.js";

// Keyed by rank, so that people with equal scores stand equally high.
const STEPS = {
  1: { accent: accents.gold, height: 345, medallionSize: 210 },
  2: { accent: accents.silver, height: 295, medallionSize: 180 },
  3: { accent: accents.bronze, height: 255, medallionSize: 180 },
};
const PORTRAIT_RATIO = 0.84;

/** Shows up to three `leaders`, with the first in the middle. */
const Podium = ({ leaders: [first, second, third], formatScore }) => {
  const { t } = useTranslation();
  const { scale, heightRatio, isPortrait } = useCanvas();
  const styles = useCanvasStyles(canvasStyles);
  const ratio = isPortrait ? PORTRAIT_RATIO : 1;
  const nameBox = { width: styles.column.width, maxFontSize: styles.name.fontSize };

  const renderLeader = ({ employeeId, name, score, rank }) => {
    const { accent, height, medallionSize } = STEPS[rank];
    return (
      <View key={employeeId} style={styles.column}>
        <Medallion name={name} size={medallionSize * ratio} accent={accent} />
        <BoardText style={[styles.name, { fontSize: fitLineFontSize(name, nameBox) }]}>{name}</BoardText>
        <View style={[styles.step, { height: height * ratio * heightRatio * scale }]}>
          <View style={[styles.stepTop, { backgroundColor: accent }]}>
            <BoardText style={styles.stepRank}>{t(`display.board.ranks.${rank}`)}</BoardText>
          </View>
          <View style={styles.stepBody}>
            <BoardText style={[styles.score, rank === 1 && styles.topScore]}>{formatScore(score)}</BoardText>
            <BoardText style={styles.unit}>{t("display.board.points", { count: score })}</BoardText>
          </View>
        </View>
      </View>
    );
  };

  return <View style={styles.podium}>{[second, first, third].filter(Boolean).map(renderLeader)}</View>;
};

export default Podium;
