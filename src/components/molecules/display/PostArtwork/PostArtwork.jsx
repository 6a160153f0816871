import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Gradient from "#atoms/Gradient";
import Confetti from "../Confetti/Confetti.jsx";
import { accents, SECTION_ICONS } from "../DisplayBoard/theme.js";
import Medallion from "../Medallion/Medallion.jsx";
import { styles } from "./styles.js";

const MEDALLION_SIZE = 400;

/** A post's photo over a drawing, which shows when there is no photo, while it loads and if it is broken. */
const PostArtwork = ({ post, getImageSource, style }) => {
  const { t } = useTranslation();
  const [failedUri, setFailedUri] = useState(null);
  const source = post.imageUrl ? getImageSource(post) : null;
  const isRecognition = post.kind === "recognition";
  return (
    <Gradient style={[styles.frame, style]}>
      {isRecognition && <Confetti />}
      <Medallion
        name={post.employeeName}
        icon={SECTION_ICONS[post.kind]}
        size={MEDALLION_SIZE}
        accent={isRecognition ? accents.gold : accents.sky}
      />
      {source && source.uri !== failedUri && (
        <Image
          source={source}
          alt={t("display.posts.photo")}
          accessibilityLabel={t("display.posts.photo")}
          cachePolicy="memory-disk"
          onError={() => setFailedUri(source.uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Gradient>
  );
};

export default PostArtwork;
