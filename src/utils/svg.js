/** Resolves to the base64 PNG of a mounted react-native-svg `Svg`. iOS wraps its base64 in lines, which are joined. */
export const renderSvgToPng = (svg) =>
  new Promise((resolve) => svg.toDataURL((base64) => resolve(base64.replace(/\s/g, ""))));
