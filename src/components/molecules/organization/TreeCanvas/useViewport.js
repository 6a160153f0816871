import { useMemo, useRef, useState } from "react";
import { Animated } from "react-native";
import { shallowEqual } from "react-redux";

const MIN_SCALE = 0.1;
const MAX_SCALE = 2;
const MARGIN = 20;
// The part of the chart, in points, that panning always leaves on screen.
const MIN_VISIBLE_SIZE = 60;

// The rendered region snaps to a grid of this size, so that most pan steps leave it unchanged.
const REGION_GRID_SIZE = 300;

const clampValue = (value, min, max) => Math.min(Math.max(value, min), max);

/** Returns the rectangle of the chart that the frame shows, with a margin of at least one grid cell. */
const calculateRegion = ({ x, y, scale }, frameSize) => {
  const getStart = (offset) => (Math.floor(-offset / scale / REGION_GRID_SIZE) - 1) * REGION_GRID_SIZE;
  const getLength = (frameLength) => (Math.ceil(frameLength / scale / REGION_GRID_SIZE) + 3) * REGION_GRID_SIZE;
  return { x: getStart(x), y: getStart(y), width: getLength(frameSize.width), height: getLength(frameSize.height) };
};

/** Pans and zooms a chart of `width` by `height` inside a frame of `frameSize`. Only its `region` needs rendering. */
export const useViewport = ({ width, height, cards: [topCard] }, frameSize) => {
  const transformRef = useRef({ x: 0, y: 0, scale: 1 });
  const [animated] = useState(() => ({ position: new Animated.ValueXY(), scale: new Animated.Value(1) }));
  const [region, setRegion] = useState(() => calculateRegion(transformRef.current, frameSize));
  const regionRef = useRef(region);
  const chartStyle = { transform: [...animated.position.getTranslateTransform(), { scale: animated.scale }] };

  const viewport = useMemo(() => {
    const setTransform = ({ x, y, scale }) => {
      const previousRegion = regionRef.current;
      transformRef.current = {
        x: clampValue(x, MIN_VISIBLE_SIZE - width * scale, frameSize.width - MIN_VISIBLE_SIZE),
        y: clampValue(y, MIN_VISIBLE_SIZE - height * scale, frameSize.height - MIN_VISIBLE_SIZE),
        scale,
      };
      animated.position.setValue(transformRef.current);
      animated.scale.setValue(scale);
      regionRef.current = calculateRegion(transformRef.current, frameSize);
      if (!shallowEqual(regionRef.current, previousRegion)) setRegion(regionRef.current);
    };
    const convertToChartPoint = (point) => {
      const { x, y, scale } = transformRef.current;
      return { x: (point.x - x) / scale, y: (point.y - y) / scale };
    };
    const frameCenter = { x: frameSize.width / 2, y: frameSize.height / 2 };

    return {
      convertToChartPoint,
      isChartWithinFrame: () => {
        const { scale } = transformRef.current;
        return width * scale <= frameSize.width && height * scale <= frameSize.height;
      },
      panBy: (deltaX, deltaY) => {
        const { x, y, scale } = transformRef.current;
        setTransform({ x: x + deltaX, y: y + deltaY, scale });
      },
      /** The chart point under `focus` stays where it is. */
      zoomBy: (factor, focus = frameCenter) => {
        const anchor = convertToChartPoint(focus);
        const scale = clampValue(transformRef.current.scale * factor, MIN_SCALE, MAX_SCALE);
        setTransform({ x: focus.x - anchor.x * scale, y: focus.y - anchor.y * scale, scale });
      },
      fitChart: (minScale = MIN_SCALE) => {
        const fittingScale = Math.min((frameSize.width - MARGIN) / width, (frameSize.height - 2 * MARGIN) / height);
        const scale = clampValue(fittingScale, minScale, 1);
        const centerX = width * scale > frameSize.width ? topCard.x + topCard.width / 2 : width / 2;
        setTransform({ x: frameCenter.x - centerX * scale, y: MARGIN, scale });
      },
      centerCard: (card) =>
        setTransform({
          x: frameCenter.x - card.x - card.width / 2,
          y: frameCenter.y - card.y - card.height / 2,
          scale: 1,
        }),
    };
  }, [width, height, topCard, frameSize, animated]);

  return { viewport, region, chartStyle };
};
