import { useState } from "react";
import { useTranslation } from "react-i18next";
import InlineMessage from "#molecules/InlineMessage";
import SummaryBanner from "#molecules/SummaryBanner";
import WorkingDialog from "#molecules/WorkingDialog";

/** A SummaryBanner whose `figures` also have the `formula` and `rows` of the working that they open. */
const FigureBanner = ({ icon, figures, isIncomplete }) => {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState(null);
  const openFigure = figures[openIndex];
  return (
    <>
      <SummaryBanner
        icon={icon}
        figures={figures.map((figure, index) => ({ ...figure, onPress: () => setOpenIndex(index) }))}
      />
      {isIncomplete && <InlineMessage tone="warning" text={t("recipes.incompleteCost")} />}
      {openFigure && (
        <WorkingDialog
          title={openFigure.label}
          formula={openFigure.formula}
          rows={openFigure.rows}
          result={openFigure}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
};

export default FigureBanner;
