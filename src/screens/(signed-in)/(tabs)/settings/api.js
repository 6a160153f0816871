import { openURL } from "expo-linking";
import { useDispatch } from "react-redux";
import { useServices } from "#src/services/ServicesContext.js";
import { defineQuery, defineRequest } from "#src/store/requests.js";
import { refreshSession } from "#src/store/sessionActions.js";

/** Returns a hook for a PATCH of `url` that resolves once the session shows the change. */
const defineSessionPatch = (url) => {
  const usePatch = defineRequest((body) => ({ method: "PATCH", url, body }));
  return function useSessionPatch() {
    const dispatch = useDispatch();
    const sendPatch = usePatch();
    return (values) => sendPatch(values).then(() => dispatch(refreshSession()));
  };
};

export const useSaveProfile = defineSessionPatch("/users/me");

export const useSaveOrganization = defineSessionPatch("/organization");

export const useDevices = defineQuery({
  request: () => ({ url: "/auth/devices" }),
  topics: ["session", "signIn"],
  allPages: true,
});

export const useRevokeDevice = defineRequest((id) => ({ method: "DELETE", url: `/auth/devices/${id}` }));

const useCreateExportLink = defineRequest(() => ({ method: "POST", url: "/organization/export-link", body: {} }));

/** Returns `downloadExport()`. The system browser saves the archive, so its size is not limited by the app's memory. */
export const useDownloadExport = () => {
  const { mediaStorage } = useServices();
  const createExportLink = useCreateExportLink();
  return async () => openURL(mediaStorage.resolveUrl((await createExportLink()).link));
};
