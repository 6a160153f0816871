// Hooks over the signed-in session. Call them only under the (signed-in) routes.
import { useCallback, useMemo } from "react";
import { useDispatch, useSelector } from "react-redux";
import { hasPermission } from "#core/organization/permissions.js";
import { nodeSelected } from "./sessionSlice.js";

const findNode = ({ scope }, nodeId) => scope?.nodes.find((node) => node.id === nodeId);

const selectRestaurant = ({ session }) =>
  findNode(session, session.restaurantId) ??
  session.scope?.nodes.find((node) => node.type === "restaurant") ??
  session.scope?.nodes[0];

export const selectNode = (state) => findNode(state.session, state.session.selectedNodeId) ?? selectRestaurant(state);

/** Returns `{ user, role, scope: { nodeId, nodes }, organization }`. */
export const useSession = () => useSelector((state) => state.session);

/** `permission` is one permission, or an array of which any one suffices. */
export const usePermission = (permission) =>
  useSelector((state) => hasPermission(state.session.role?.permissions ?? [], permission));

/** The node in the header's picker: a restaurant, an area or the organization. */
export const useSelectedNode = () => useSelector(selectNode);

/** The most recently selected restaurant, or the user's own node when their scope has no restaurant. */
export const useRestaurant = () => useSelector(selectRestaurant);

/** The node `nodeId`, or undefined when it is out of scope or archived. */
export const useNode = (nodeId) => useSelector((state) => findNode(state.session, nodeId));

export const useRestaurants = () => {
  const nodes = useSelector((state) => state.session.scope.nodes);
  return useMemo(() => nodes.filter((node) => node.type === "restaurant"), [nodes]);
};

export const useSelectNode = () => {
  const dispatch = useDispatch();
  return useCallback((nodeId) => dispatch(nodeSelected(nodeId)), [dispatch]);
};
