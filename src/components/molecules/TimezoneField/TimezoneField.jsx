import moment from "moment-timezone";
import SelectField from "#molecules/SelectField";

const TIMEZONE_OPTIONS = moment.tz
  .names()
  .map((name) => ({ value: name, label: name.replaceAll("_", " ").replaceAll("/", " / ") }));

/** With `inheritLabel`, the first option has the value null. */
const TimezoneField = ({ inheritLabel, ...props }) => (
  <SelectField
    options={inheritLabel ? [{ value: null, label: inheritLabel }, ...TIMEZONE_OPTIONS] : TIMEZONE_OPTIONS}
    {...props}
  />
);

export default TimezoneField;
