import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Gradient from "#atoms/Gradient";
import BoardText from "../BoardText/BoardText.jsx";
import { useCanvas, useCanvasStyles } from "../DisplayBoard/canvas.js";
import { accents } from "../DisplayBoard/theme.js";
import FittedText from "../FittedText/FittedText.jsx";
import PostArtwork from "../PostArtwork/PostArtwork.jsx";
import SlideLabel from "../SlideLabel/SlideLabel.jsx";
import { styles as canvasStyles } from "./styles.js";

const AnnouncementSlide = ({ slide: { post }, getImageSource }) => {
  const { t } = useTranslation();
  const { isPortrait } = useCanvas();
  const styles = useCanvasStyles(canvasStyles);
  const header = (
    <View style={styles.header}>
      <SlideLabel icon="megaphone" accent={accents.sky} text={t("display.board.announcement")} />
    </View>
  );
  return (
    <View style={styles.card}>
      {post.imageUrl ? (
        <PostArtwork post={post} getImageSource={getImageSource} style={styles.artwork} />
      ) : (
        <Gradient name="decorative" vertical={!isPortrait} style={styles.strip} />
      )}
      <View style={styles.body}>
        <FittedText
          text={post.text}
          style={styles.text}
          header={header}
          footer={<BoardText style={styles.author}>{t("display.board.author", { name: post.authorName })}</BoardText>}
        />
      </View>
    </View>
  );
};

export default AnnouncementSlide;
