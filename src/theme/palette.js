export const colors = {
  page: "#F5F5F5",
  card: "#FFFFFF",
  divider: "#E6E6E6",
  title: "#384684",
  body: "#272727",
  muted: "#535353",
  placeholder: "#727272",
  inverse: "#FFFFFF",
  action: "#0B5CDD",
  actionTint: "#E2F3FC",
  fieldBorder: "#6387CE",
  pale: "#AAC3E6",
  good: "#177E23",
  goodTint: "#F0FDF1",
  warning: "#BB4C02",
  warningTint: "#FFFBEA",
  danger: "#D70000",
  dangerTint: "#FFF0F0",
  neutral: "#535353",
  neutralTint: "#EFEFF2",
  hover: "#F2F5FC",
  night: "#242A47",
  glass: "rgba(255, 255, 255, 0.18)",
  shade: "rgba(0, 0, 0, 0.18)",
  scrim: "rgba(0, 0, 0, 0.5)",
};

// `decorative`, `attention` and `neutral` are too light to carry white text.
export const gradients = {
  primary: ["#455CB0", "#0F6C95"],
  sidebar: ["#384684", "#455CB0"],
  good: ["#177E23", "#11613A"],
  warning: ["#BB4C02", "#983A08"],
  danger: ["#D70000", "#920A0A"],
  decorative: ["#7284FD", "#93D9F4"],
  attention: ["#E27100", "#FFD146"],
  neutral: ["#B5B5BD", "#D9D9DE"],
};

export const seriesColors = ["#455CB0", "#1087B9", "#BB4C02", "#177E23", "#8A4FB8", "#727272"];

/** `tone` is "action", "good", "warning", "danger" or "neutral". */
export const getToneColors = (tone) => ({ color: colors[tone], backgroundColor: colors[`${tone}Tint`] });
