const MAX_LINK_COUNT = 3;
const LINK_PATTERN = /https?:\/\/[^\s<>"]*[^\s<>".,;:!?)]/gi;
// An address with credentials or other unusual characters before its path could misstate its host, and is not offered.
const HOST_PATTERN = /^https?:\/\/([a-z0-9.-]+)(:\d+)?([/?#]|$)/i;

/** Returns `{ url, host }` for the first distinct http and https links in `text`. */
export const extractLinks = (text) =>
  [...new Set(text.match(LINK_PATTERN))]
    .map((url) => ({ url, host: HOST_PATTERN.exec(url)?.[1] }))
    .filter((link) => link.host)
    .slice(0, MAX_LINK_COUNT);
