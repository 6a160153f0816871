import { defineQuery, defineRequest } from "#src/store/requests.js";

export const useSignInOptions = defineQuery({ request: () => ({ url: "/auth/options" }), topics: [] });

export const useServerSession = defineQuery({ request: () => ({ url: "/auth/session" }), topics: [] });

export const useRequestCode = defineRequest((body) => ({ method: "POST", url: "/auth/request-code", body }));

export const useVerifyCode = defineRequest((body) => ({ method: "POST", url: "/auth/verify", body }));

export const useCreateOrganization = defineRequest((body) => ({ method: "POST", url: "/organizations", body }));
