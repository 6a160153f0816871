import { curveBasisClosed, line } from "d3-shape";
import { getStroke } from "perfect-freehand";
import { memo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import Button from "#atoms/Button";
import Column from "#atoms/Column";
import Text from "#atoms/Text";
import Dialog from "#molecules/Dialog";
import InlineMessage from "#molecules/InlineMessage";
import { colors } from "#src/theme/palette.js";
import { describeProblem } from "#src/utils/problems.js";
import { renderSvgToPng } from "#src/utils/svg.js";
import { styles } from "./styles.js";

const PEN_OPTIONS = { size: 4.5, thinning: 0.35, streamline: 0.4, last: true };

const readPoint = ({ nativeEvent }) => [nativeEvent.locationX, nativeEvent.locationY];

const buildOutlinePath = line().curve(curveBasisClosed);

const Stroke = ({ points }) => <Path d={buildOutlinePath(getStroke(points, PEN_OPTIONS))} fill={colors.night} />;

const MemoizedStroke = memo(Stroke);

/** Passes the drawing to `onSign` as a PNG file with a data URI, and closes when that resolves. */
const SignatureDialog = ({ title, onSign, onClose }) => {
  const { t } = useTranslation();
  const svgRef = useRef(null);
  const [strokes, setStrokes] = useState([]);
  const [{ isSaving, problem }, setStatus] = useState({});

  const startStroke = (event) => {
    const point = readPoint(event);
    setStrokes((previous) => [...previous, [point]]);
  };
  const extendStroke = (event) => {
    const point = readPoint(event);
    setStrokes((previous) => [...previous.slice(0, -1), [...(previous.at(-1) ?? []), point]]);
  };
  const saveSignature = async () => {
    setStatus({ isSaving: true });
    try {
      const uri = `data:image/png;base64,${await renderSvgToPng(svgRef.current)}`;
      await onSign({ uri, name: "signature.png", mimeType: "image/png" });
      onClose();
    } catch (failure) {
      setStatus({ problem: failure });
    }
  };

  const isEmpty = strokes.length === 0;
  const footer = (
    <>
      <Button variant="plain" label={t("clear")} disabled={isEmpty || isSaving} onPress={() => setStrokes([])} />
      <Button label={t("forms.signature.use")} disabled={isEmpty} loading={isSaving} onPress={saveSignature} />
    </>
  );
  return (
    <Dialog title={title} scroll={false} footer={footer} onClose={onClose}>
      <Column style={styles.content}>
        <Text color="muted">{t("forms.signature.hint")}</Text>
        <View
          accessible
          role="img"
          aria-label={t("forms.signature.pad")}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={startStroke}
          onResponderMove={extendStroke}
          style={styles.pad}
        >
          <Svg ref={svgRef} width="100%" height="100%">
            <Rect width="100%" height="100%" fill={colors.card} />
            {strokes.map((points, index) => (
              <MemoizedStroke key={index} points={points} />
            ))}
          </Svg>
        </View>
        {problem && <InlineMessage tone="danger" text={describeProblem(problem)} />}
      </Column>
    </Dialog>
  );
};

export default SignatureDialog;
