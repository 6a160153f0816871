export const LINE_HEIGHT_RATIO = 1.22;

const FONT_SIZE_STEP = 0.96;

// Conservative advance widths of a semibold system font, in ems.
const getCharacterWidth = (character) => {
  if (character.codePointAt(0) > 0x2500) return 1.3;
  if (/[MWmw@%—]/.test(character)) return 1;
  if (/[ijlftrI.,:;!'’ ]/.test(character)) return 0.38;
  return character === character.toLowerCase() ? 0.64 : 0.76;
};

const measureText = (text) => Array.from(text).reduce((width, character) => width + getCharacterWidth(character), 0);

const countLines = (wordWidths, lineWidth) => {
  let lineCount = 1;
  let usedWidth = 0;
  for (const wordWidth of wordWidths) {
    if (usedWidth > 0 && usedWidth + wordWidth > lineWidth) {
      lineCount += 1;
      usedWidth = 0;
    }
    usedWidth += wordWidth;
    // A word that is wider than the line breaks inside itself.
    while (usedWidth > lineWidth) {
      lineCount += 1;
      usedWidth -= lineWidth;
    }
  }
  return lineCount;
};

/** Estimates the largest font size, up to `maxFontSize`, at which `text` wraps into a box of positive size. */
export const fitFontSize = (text, { width, height, maxFontSize }) => {
  const paragraphs = text.split("\n").map((paragraph) => paragraph.split(" ").map((word) => measureText(`${word} `)));
  const measureHeight = (fontSize) =>
    paragraphs.reduce((total, wordWidths) => total + countLines(wordWidths, width / fontSize), 0) *
    fontSize *
    LINE_HEIGHT_RATIO;
  let fontSize = maxFontSize;
  while (fontSize > 1 && measureHeight(fontSize) > height) fontSize *= FONT_SIZE_STEP;
  return fontSize;
};

/** Estimates the largest font size, up to `maxFontSize`, at which `text` fits on one line of `width`. */
export const fitLineFontSize = (text, { width, maxFontSize }) => Math.min(width / measureText(text), maxFontSize);
