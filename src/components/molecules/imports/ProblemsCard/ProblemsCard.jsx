import { useTranslation } from "react-i18next";
import ExpandingCard from "#molecules/ExpandingCard";
import ListRow from "#molecules/ListRow";
import { useFormat } from "#src/hooks/useFormat.js";

/** Lists those of `problems` that have `severity`. `count` includes the ones that the server did not list. */
const ProblemsCard = ({ severity, count, problems, showsFile }) => {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  if (count === 0) return null;

  const renderProblem = (problem, index) => {
    const { file, line, header, code } = problem;
    const position = [showsFile && file, line ? t("imports.line", { line }) : t("imports.wholeFile"), header];
    return (
      <ListRow
        key={index}
        barTone={severity === "error" ? "danger" : "warning"}
        title={position.filter(Boolean).join(" · ")}
        subtitle={t([`imports.problems.${code}`, `fieldErrors.${code}`, "fieldErrors.invalid"], { replace: problem })}
      />
    );
  };

  return (
    <ExpandingCard
      title={t(`imports.severities.${severity}`)}
      total={formatQuantity(count)}
      records={problems.filter((problem) => problem.severity === severity)}
      renderRow={renderProblem}
    />
  );
};

export default ProblemsCard;
