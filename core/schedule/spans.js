// A span is `{ start, end }` in one numeric unit, with `end` excluded.

export const getOverlap = (left, right) =>
  Math.max(0, Math.min(left.end, right.end) - Math.max(left.start, right.start));

export const sortByStart = (spans) => [...spans].sort((left, right) => left.start - right.start);

/** Joins the spans that overlap or touch. */
export const mergeSpans = (spans) => {
  const mergedSpans = [];
  for (const { start, end } of sortByStart(spans)) {
    const previous = mergedSpans.at(-1);
    if (previous && start <= previous.end) previous.end = Math.max(previous.end, end);
    else mergedSpans.push({ start, end });
  }
  return mergedSpans;
};

/** Returns a copy of `record` with `start` and `end` as timestamps. */
export const convertToSpan = (record) => ({
  ...record,
  start: new Date(record.start).getTime(),
  end: new Date(record.end).getTime(),
});
