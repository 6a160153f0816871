import { useState } from "react";
import { View } from "react-native";
import { fitFontSize, LINE_HEIGHT_RATIO } from "#core/display/textFit.js";
import BoardText from "../BoardText/BoardText.jsx";
import { styles } from "./styles.js";

const useLayoutSize = () => {
  const [size, setSize] = useState({ width: 0, height: 0 });
  return [size, ({ nativeEvent }) => setSize(nativeEvent.layout)];
};

/** Centres `header`, `text` and `footer` in its parent, with `text` at the largest size up to `style.fontSize` that fits. */
const FittedText = ({ text, style, header, footer }) => {
  const [size, handleLayout] = useLayoutSize();
  const [headerSize, handleHeaderLayout] = useLayoutSize();
  const [footerSize, handleFooterLayout] = useLayoutSize();
  const height = size.height - headerSize.height - footerSize.height;
  const isMeasured = size.width > 0;
  const fontSize = isMeasured ? fitFontSize(text, { width: size.width, height, maxFontSize: style.fontSize }) : 1;
  return (
    <View onLayout={handleLayout} style={styles.box}>
      <View onLayout={handleHeaderLayout}>{header}</View>
      <BoardText numberOfLines={undefined} style={[style, { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }]}>
        {text}
      </BoardText>
      <View onLayout={handleFooterLayout}>{footer}</View>
    </View>
  );
};

export default FittedText;
