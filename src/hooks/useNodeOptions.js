import { useMemo } from "react";
import { useSession } from "#src/store/session.js";

export const NODE_ICONS = { organization: "business-outline", area: "map-outline", restaurant: "storefront-outline" };

/** The nodes in scope as SelectField or OptionDialog options, indented by depth. */
export const useNodeOptions = ({ restaurantsOnly = false } = {}) => {
  const { nodes } = useSession().scope;
  return useMemo(
    () =>
      nodes
        .filter((node) => !restaurantsOnly || node.type === "restaurant")
        .map((node) => ({
          value: node.id,
          label: node.name,
          icon: NODE_ICONS[node.type],
          depth: restaurantsOnly ? 0 : node.path.length - nodes[0].path.length,
        })),
    [nodes, restaurantsOnly],
  );
};
