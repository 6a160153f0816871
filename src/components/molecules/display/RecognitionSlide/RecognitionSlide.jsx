import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { fitLineFontSize } from "#core/display/textFit.js";
import BoardText from "../BoardText/BoardText.jsx";
import { useCanvasStyles } from "../DisplayBoard/canvas.js";
import { accents } from "../DisplayBoard/theme.js";
import FittedText from "../FittedText/FittedText.jsx";
import PostArtwork from "../PostArtwork/PostArtwork.jsx";
import SlideLabel from "../SlideLabel/SlideLabel.jsx";
import { styles as canvasStyles } from "./styles.js";

const RecognitionSlide = ({ slide: { post }, getImageSource }) => {
  const { t } = useTranslation();
  const styles = useCanvasStyles(canvasStyles);
  const nameBox = { width: styles.name.width, maxFontSize: styles.name.fontSize };
  const header = (
    <View style={styles.header}>
      <SlideLabel icon="star" accent={accents.gold} text={t("display.board.recognition")} />
      {Boolean(post.employeeName) && (
        <BoardText style={[styles.name, { fontSize: fitLineFontSize(post.employeeName, nameBox) }]}>
          {post.employeeName}
        </BoardText>
      )}
    </View>
  );
  return (
    <View style={styles.card}>
      <PostArtwork post={post} getImageSource={getImageSource} style={styles.artwork} />
      <View style={styles.body}>
        <FittedText
          text={post.text}
          style={post.employeeName ? styles.text : styles.headline}
          header={header}
          footer={<BoardText style={styles.author}>{t("display.board.author", { name: post.authorName })}</BoardText>}
        />
      </View>
    </View>
  );
};

export default RecognitionSlide;
