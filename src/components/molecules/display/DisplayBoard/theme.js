import { colors, gradients } from "#src/theme/palette.js";

/** Light accents, for text and shapes on the board's dark ground. */
export const accents = {
  gold: gradients.attention[1],
  silver: colors.actionTint,
  bronze: "#F3A873",
  sky: gradients.decorative[1],
  violet: gradients.decorative[0],
  mint: "#88ED93",
  panel: "rgba(20, 24, 48, 0.38)",
};

export const BACKDROP_COLORS = [colors.night, colors.title, gradients.primary[1]];

export const SECTION_ICONS = {
  leaderboard: "trophy",
  recognition: "star",
  announcement: "megaphone",
  shifts: "time",
};
