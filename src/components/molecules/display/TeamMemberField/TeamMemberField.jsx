import SelectField from "#molecules/SelectField";

/** Picks an employee id from the leaderboard rows `team`. `noneLabel` adds an option with the value null. */
const TeamMemberField = ({ team, noneLabel, ...props }) => {
  const options = team
    .map(({ employeeId, name, position }) => ({ value: employeeId, label: name, hint: position }))
    .sort((left, right) => left.label.localeCompare(right.label));
  return <SelectField options={noneLabel ? [{ value: null, label: noneLabel }, ...options] : options} {...props} />;
};

export default TeamMemberField;
