import { useState } from "react";
import { INSIGHT_LINKS, useLinkOpener } from "./links.js";

/** Returns `{ openInsight, dialogProps }`. `dialogProps` are for InsightDialog, and null while it is closed. */
export const useInsightDialog = () => {
  const createOpener = useLinkOpener();
  const [insight, setInsight] = useState(null);
  if (!insight) return { openInsight: setInsight, dialogProps: null };

  const onClose = () => setInsight(null);
  const [onOpenEvidence, onOpenAction] = INSIGHT_LINKS[insight.kind](insight).map((link) => {
    const openLink = createOpener(link, insight.nodeId);
    if (!openLink) return null;
    return () => {
      onClose();
      openLink();
    };
  });
  return { openInsight: setInsight, dialogProps: { insight, onOpenEvidence, onOpenAction, onClose } };
};
