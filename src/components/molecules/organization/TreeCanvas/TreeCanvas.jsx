import { useCallback, useLayoutEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Animated, View } from "react-native";
import IconButton from "#atoms/IconButton";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import { isOverlapping, layOutTree } from "#core/organization/treeLayout.js";
import OptionDialog from "#molecules/OptionDialog";
import { useLayout } from "#src/theme/sizes.js";
import NodeCard from "../NodeCard/NodeCard.jsx";
import { styles } from "./styles.js";
import { useBrowserInput } from "./useBrowserInput";
import { useTreeGestures } from "./useTreeGestures.js";
import { useViewport } from "./useViewport.js";

const LINE_WIDTH = 2;
const READABLE_SCALE = 0.8;
const ZOOM_STEP = 1.4;

const renderSegment = ({ x, y, width, height }, index) => (
  <View
    key={index}
    style={[styles.segment, { left: x, top: y, width: width + LINE_WIDTH, height: height + LINE_WIDTH }]}
  />
);

const getCardState = (drag, nodeId) => {
  if (!drag) return "idle";
  if (nodeId === drag.card.node.id) return "source";
  if (nodeId === drag.targetId) return "target";
  return drag.targetIds.has(nodeId) ? "candidate" : "idle";
};

/**
 * The organization chart, with pan and zoom.
 * @param {Object<string, number>} [props.userCounts] By node id.
 * @param {(nodeId, parentId) => void} [props.onMove] Called when a card is dropped on a valid parent.
 */
const TreeCanvas = ({ nodes, nodeOptions, userCounts, onOpen, onMove }) => {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const frameRef = useRef(null);
  const [frameSize, setFrameSize] = useState({ width: 0, height: 0 });
  const [isSearching, setIsSearching] = useState(false);
  const layout = useMemo(() => layOutTree(nodes, isTablet ? 208 : 160), [nodes, isTablet]);
  const segmentViews = useMemo(() => layout.segments.map(renderSegment), [layout]);
  const { cards, width, height } = layout;
  const { viewport, region, chartStyle } = useViewport(layout, frameSize);
  const { handlers, drag, liftedStyle, isPressSuppressed } = useTreeGestures({
    nodes,
    cards,
    viewport,
    frameRef,
    frameSize,
    onMove,
  });
  useBrowserInput(frameRef, viewport);

  // After an edit a small chart is centred again. A large one keeps its position, clamped by a pan of zero.
  const fitKey = `${frameSize.width} ${Math.min(width, frameSize.width / READABLE_SCALE)}`;
  const appliedFitKeyRef = useRef(null);
  useLayoutEffect(() => {
    if (appliedFitKeyRef.current !== fitKey) viewport.fitChart(READABLE_SCALE);
    else viewport.panBy(0, 0);
    appliedFitKeyRef.current = fitKey;
  }, [fitKey, viewport]);

  // A stable callback lets the memoized cards skip the renders of a drag.
  const openNodeRef = useRef(null);
  useLayoutEffect(() => {
    openNodeRef.current = (nodeId) => !isPressSuppressed() && onOpen(nodeId);
  });
  const openNode = useCallback((nodeId) => openNodeRef.current(nodeId), []);

  // Unmounting the card on which a touch began would end that touch.
  const isRendered = (card) => isOverlapping(card, region) || card.node.id === drag?.card.node.id;
  const revealNode = (nodeId) => {
    viewport.centerCard(cards.find((card) => card.node.id === nodeId));
    onOpen(nodeId);
  };
  // An inactive screen reports an empty layout.
  const measureFrame = ({ nativeEvent }) => nativeEvent.layout.width > 0 && setFrameSize(nativeEvent.layout);

  return (
    <View style={styles.container}>
      <View ref={frameRef} collapsable={false} onLayout={measureFrame} style={styles.frame} {...handlers}>
        <Animated.View style={[styles.chart, { opacity: frameSize.width > 0 ? 1 : 0 }, chartStyle]}>
          <View style={{ width, height }}>
            {segmentViews.filter((_, index) => isOverlapping(layout.segments[index], region))}
            {cards.filter(isRendered).map((card) => (
              <NodeCard
                key={card.node.id}
                card={card}
                userCount={userCounts && (userCounts[card.node.id] ?? 0)}
                state={getCardState(drag, card.node.id)}
                isMovable={Boolean(onMove) && card !== cards[0]}
                onOpen={openNode}
              />
            ))}
          </View>
        </Animated.View>
        <Animated.View aria-hidden style={[styles.lifted, liftedStyle]}>
          {drag && <NodeCard card={{ ...drag.card, x: -drag.card.width / 2, y: 8 }} state="lifted" isMovable />}
        </Animated.View>
      </View>

      <Row gap={0} style={styles.toolbar}>
        <Text variant="caption" grow>
          {onMove ? t("hierarchy.dragHint") : t("hierarchy.openHint")}
        </Text>
        <IconButton icon="search-outline" label={t("hierarchy.find")} onPress={() => setIsSearching(true)} />
        <IconButton icon="remove" label={t("hierarchy.zoomOut")} onPress={() => viewport.zoomBy(1 / ZOOM_STEP)} />
        <IconButton icon="add" label={t("hierarchy.zoomIn")} onPress={() => viewport.zoomBy(ZOOM_STEP)} />
        <IconButton icon="scan-outline" label={t("hierarchy.fit")} onPress={() => viewport.fitChart()} />
      </Row>
      {isSearching && (
        <OptionDialog
          title={t("hierarchy.find")}
          options={nodeOptions}
          onSelect={revealNode}
          onClose={() => setIsSearching(false)}
        />
      )}
    </View>
  );
};

export default TreeCanvas;
