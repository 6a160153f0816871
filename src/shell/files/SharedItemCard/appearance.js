const KIBIBYTE = 1024;

const FILE_APPEARANCES = [
  { pattern: /\.pdf$/i, icon: "document-text-outline", tone: "danger" },
  { pattern: /\.(csv|tsv|xlsx?|ods|numbers)$/i, icon: "grid-outline", tone: "good" },
  { pattern: /\.(jpe?g|png|gif|webp|avif|heic|svg)$/i, icon: "image-outline", tone: "action" },
  { pattern: /\.(mp4|mov|webm|mp3|m4a)$/i, icon: "play-circle-outline", tone: "action" },
];

export const getItemAppearance = ({ kind, name, fileName }) => {
  if (kind === "link") return { icon: "link-outline", tone: "action" };
  const match = FILE_APPEARANCES.find(({ pattern }) => pattern.test(fileName ?? name));
  return { icon: match?.icon ?? "document-outline", tone: match?.tone ?? "neutral" };
};

export const scaleByteCount = (byteCount) =>
  byteCount < KIBIBYTE ** 2
    ? { value: Math.ceil(byteCount / KIBIBYTE), unit: "KB" }
    : { value: (byteCount / KIBIBYTE ** 2).toFixed(1), unit: "MB" };
