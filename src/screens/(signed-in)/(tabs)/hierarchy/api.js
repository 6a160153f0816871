import { defineSaveRequest, defineVoidRequest } from "#src/store/recordRequests.js";
import { defineQuery, defineRequest } from "#src/store/requests.js";

export const useUserCounts = defineQuery({ request: () => ({ url: "/nodes/user-counts" }), topics: ["user"] });

export const useArchivedNodes = defineQuery({
  request: () => ({ url: "/nodes", params: { archived: true } }),
  topics: ["node"],
  allPages: true,
});

export const useMovePreview = defineQuery({
  request: ({ nodeId, parentId }) => ({ url: `/nodes/${nodeId}/move-preview`, params: { parentId } }),
  topics: ["user"],
});

export const useSaveNode = defineSaveRequest("/nodes");

export const useArchiveNode = defineVoidRequest("/nodes");

export const useRestoreNode = defineRequest((id) => ({ method: "POST", url: `/nodes/${id}/restore`, body: {} }));

export const useUsers = defineQuery({
  request: (params) => ({ url: "/users", params }),
  topics: ["user"],
  allPages: true,
});

export const useSaveUser = defineSaveRequest("/users");

export const useDisableUser = defineVoidRequest("/users");

export const useResendInvitation = defineRequest((id, body) => ({ method: "POST", url: `/users/${id}/resend`, body }));

export const useRoles = defineQuery({ request: () => ({ url: "/roles" }), topics: ["role", "user"], allPages: true });

export const useSaveRole = defineSaveRequest("/roles");

export const useRemoveRole = defineVoidRequest("/roles");
