import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Gradient from "#atoms/Gradient";
import { useFormat } from "#src/hooks/useFormat.js";
import BoardText from "../BoardText/BoardText.jsx";
import { useCanvas, useCanvasStyles } from "../DisplayBoard/canvas.js";
import { accents } from "../DisplayBoard/theme.js";
import SlideLabel from "../SlideLabel/SlideLabel.jsx";
import Podium from "./Podium.jsx";
import { styles as canvasStyles } from "./styles.js";

const PODIUM_SIZE = 3;
const LEADER_COUNT = 8;

const LeaderboardSlide = ({ slide: { points, period }, restaurant }) => {
  const { t } = useTranslation();
  const { heightRatio } = useCanvas();
  const styles = useCanvasStyles(canvasStyles);
  const { formatDate, formatQuantity } = useFormat(restaurant);
  const runnersUp = points.slice(PODIUM_SIZE, LEADER_COUNT);
  return (
    <View style={styles.slide}>
      <View style={styles.stage}>
        <SlideLabel
          icon="trophy"
          accent={accents.gold}
          text={t("display.board.leaders", { month: formatDate(`${period}-01`, "month") })}
        />
        <Podium leaders={points.slice(0, PODIUM_SIZE)} formatScore={formatQuantity} />
      </View>
      {runnersUp.length > 0 && (
        <View style={styles.list}>
          {runnersUp.map(({ employeeId, rank, name, score }) => (
            <View key={employeeId} style={[styles.row, { height: styles.row.height * heightRatio }]}>
              <BoardText style={styles.rowRank}>{rank}</BoardText>
              <View style={styles.rowBody}>
                <BoardText style={styles.rowName}>{name}</BoardText>
                <Gradient name="decorative" style={[styles.rowBar, { width: `${(score / points[0].score) * 100}%` }]} />
              </View>
              <BoardText style={styles.rowScore}>{formatQuantity(score)}</BoardText>
            </View>
          ))}
        </View>
      )}
    </View>
  );
};

export default LeaderboardSlide;
