import i18n from "#src/locales/i18n.js";

export const describeNotice = ({ kind, params }) =>
  i18n.t(`notices.${kind}.text`, { replace: params, count: params.count, context: params.context });
