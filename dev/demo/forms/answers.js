import sharp from "sharp";

/** The second restaurant's walk-in cooler has been too warm on every other day of the last two weeks. */
export const FAILING_COOLER = { restaurantIndex: 1, daysAgo: [13, 11, 9, 7, 5, 3, 1] };

const SIGNATURE_PATH = "M20 85c25-70 45-60 25-10s30-45 45-20-5 35 20 10 15 20 40 0 10 25 45-15-15 45 30 20 40-10 70-5";

export const drawSignature = () => {
  const path = `<path d="${SIGNATURE_PATH}" fill="none" stroke="#242A47" stroke-width="3" stroke-linecap="round"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="320" height="130">${path}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: "#FFFFFF" }).png().toBuffer();
};

const buildPassingAnswer = ({ type, min, max }, { random, signatureUrl }) => {
  const margin = 1 + Math.floor(random() * 5);
  if (type === "number") return min ? Number(min) + margin * 2 : Number(max) - margin;
  return { yesNo: true, rating: margin > 2 ? 5 : 4, signature: signatureUrl }[type];
};

/** Returns a submission body that passes every field, except for rare misses and the failing cooler. */
export const buildSubmission = (fields, { isCoolerWarm, ...options }) => {
  const answers = Object.fromEntries(fields.map((field) => [field.key, buildPassingAnswer(field, options)]));
  if ("lineStocked" in answers && options.random() < 0.08) answers.lineStocked = false;
  if ("dateLabels" in answers && options.random() < 0.05) answers.dateLabels = false;
  if ("coldHold" in answers && isCoolerWarm) answers.coldHold = 43 + Math.floor(options.random() * 5);
  const correctiveActions = {
    lineStocked: "Prepped what was missing before the doors opened.",
    dateLabels: "Labelled two pans and threw out one with no date.",
    coldHold: "Moved dairy and raw meat to the reach-in and checked again after an hour.",
  };
  return { answers, correctiveActions };
};

export const REVIEW_ANSWERS = {
  reliability: 5,
  workQuality: 4,
  teamwork: 5,
  guestService: 4,
  strengths: "Calm on the line during the rush, and the first to help new hires.",
  goals: "Learn the weekly count and lead two closing shifts by spring.",
};
