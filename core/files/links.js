// The host part excludes "@", so "https://trusted.example@other.example" cannot disguise its destination.
const WEB_URL_PATTERN = /^https?:\/\/[^\s/?#\\@:][^\s/?#\\@]*([/?#]\S*)?$/i;
const SCHEME_PATTERN = /^[a-z][a-z0-9+.-]*:(?!\d+(\/|$))/i;

const canParseUrl = (text) => {
  try {
    return Boolean(new URL(text));
  } catch {
    return false;
  }
};

export const isWebUrl = (text) => WEB_URL_PATTERN.test(text) && canParseUrl(text);

/** Prepends "https://" to an address that was typed without a scheme, such as "example.com/menu". */
export const addDefaultScheme = (text) =>
  /^[\w-]+\.[\w-]/.test(text) && !SCHEME_PATTERN.test(text) ? `https://${text}` : text;

export const getHostName = (url) => url.split(/[/?#]/)[2].replace(/^www\./, "");
