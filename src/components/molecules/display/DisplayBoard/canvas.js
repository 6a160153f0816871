// The board's styles are written in canvas units, and scaled to the television, phone or preview that shows it.
import { createContext, useContext, useMemo } from "react";

const LANDSCAPE_SIZE = { width: 1920, height: 1080 };
const PORTRAIT_SIZE = { width: 960, height: 1706 };
const MAX_HEIGHT_RATIO = 1.4;
const LENGTH_PROPERTY_PATTERN = /^(padding|margin)|(width|height|radius|gap|top|right|bottom|left|size|spacing)$/i;

export const CanvasContext = createContext(null);

/**
 * Returns the orientation of a `width` × `height` area and the largest scale at which the canvas fits it.
 * `heightRatio` is the factor by which rows grow in an area that is taller than 16:9, such as a phone.
 */
export const fitCanvas = ({ width, height }) => {
  const isPortrait = height > width;
  const size = isPortrait ? PORTRAIT_SIZE : LANDSCAPE_SIZE;
  const scale = Math.min(width / size.width, height / size.height);
  return { isPortrait, scale, heightRatio: Math.min(height / (size.height * scale), MAX_HEIGHT_RATIO) };
};

const mapValues = (object, mapValue) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value, key)]));

const scaleStyle = (style, scale) =>
  mapValues(style, (value, property) =>
    typeof value === "number" && LENGTH_PROPERTY_PATTERN.test(property) ? value * scale : value,
  );

export const useCanvas = () => useContext(CanvasContext);

/** Returns `styles` in pixels. In portrait, a style `x` is overridden by the style `xPortrait`. */
export const useCanvasStyles = (styles) => {
  const { scale, isPortrait } = useCanvas();
  return useMemo(
    () =>
      mapValues(styles, (style, name) => scaleStyle({ ...style, ...(isPortrait && styles[`${name}Portrait`]) }, scale)),
    [styles, scale, isPortrait],
  );
};
