import i18n from "#src/locales/i18n.js";

const DATE_PATTERN = /\b\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])\b/g;

export const describeKind = (kind) => i18n.t([`audit.${kind}.label`, "auditTrail.otherKind"]);

/** Lists the kinds of record as SelectField options. Each module declares its kinds in its locale file. */
export const listKindOptions = () =>
  Object.keys(i18n.getResource("en", "translation", "audit"))
    .map((kind) => ({ value: kind, label: describeKind(kind) }))
    .sort((left, right) => left.label.localeCompare(right.label));

/** Returns the entry as a sentence. A date inside its stored label follows the locale. */
export const describeEntry = ({ kind, action, actorName, actorKind, label }, formatDate) => {
  const key = `audit.${kind}.${action}`;
  const formatsOwnLabel = /{{label,/.test(i18n.getResource("en", "translation", key));
  return i18n.t([key, "auditTrail.otherAction"], {
    actor: actorName ?? i18n.t([`auditTrail.actors.${actorKind}`, "auditTrail.actors.system"]),
    label: formatsOwnLabel ? label : (label ?? "").replace(DATE_PATTERN, (date) => formatDate(date)),
  });
};
