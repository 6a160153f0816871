import { router } from "expo-router";
import { useDraft, useSaveDraft } from "#src/store/device.js";
import { usePermission } from "#src/store/session.js";
import { useCompletedSteps } from "./api.js";

const DISMISSED_KEY = "firstStepsDismissed";
const STEP_PATHS = {
  items: "/inventory",
  sales: "/sales",
  count: "/inventory/count",
  people: "/people",
  users: "/hierarchy/users",
  forms: "/forms/templates",
};

/** Returns the props of FirstStepsCard, or null once the steps are done or dismissed. */
export const useFirstSteps = () => {
  const isDismissed = useDraft(DISMISSED_KEY) ?? false;
  const saveDismissed = useSaveDraft(DISMISSED_KEY);
  const { data: completed } = useCompletedSteps(undefined, {
    skip: !usePermission("organization.edit") || isDismissed,
  });
  if (!completed || Object.values(completed).every(Boolean)) return null;
  return {
    steps: Object.entries(STEP_PATHS).map(([name, path]) => ({
      name,
      isDone: completed[name],
      onPress: () => router.push(path),
    })),
    onDismiss: () => saveDismissed(true),
  };
};
