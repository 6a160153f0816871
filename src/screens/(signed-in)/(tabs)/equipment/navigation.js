import { router } from "expo-router";

export const openAsset = ({ id }) => router.push(`/equipment/assets/${id}`);

export const openAssetEditor = (params) => router.push({ pathname: "/equipment/edit", params });

/** A ticket that is still in the outbox has no page yet, so it opens the list of unsent work. */
export const openTicket = ({ id, isPending }) => router.push(isPending ? "/sync" : `/equipment/tickets/${id}`);
