import { indexBy } from "#core/common/collections.js";
import { createCollection } from "#server/platform/collection.js";
import { issueCredential, revokeCredential } from "#server/platform/credentials.js";
import { listKeyDetails, markCredentialUnused } from "./queries.js";

const TOKEN_SUFFIX_LENGTH = 4;

const collection = createCollection({ table: "api_keys", kind: "apiKey" });

const addDetails = async ({ db }, keys) => {
  const keyIds = keys.map((key) => key.id);
  const detailsById = indexBy(await listKeyDetails(db, keyIds));
  return keys.map((key) => ({ ...key, ...detailsById.get(key.id) }));
};

const listApiKeys = async (context, query) => {
  const page = await collection.listRecords(context, query);
  return { ...page, data: await addDetails(context, page.data) };
};

const readApiKey = async (context, id) => (await addDetails(context, [await collection.readRecord(context, id)]))[0];

/** The result is the only place where `token` appears: the server keeps its hash. */
export const createApiKey = async (context, values) => {
  const { nodeId, name } = values;
  context.scope.requireNode(nodeId);
  const credential = { kind: "apiKey", name, nodeId, permissions: ["sales.edit"] };
  const { token, credentialId } = await issueCredential(context, credential);
  await markCredentialUnused(context.db, credentialId);
  const key = await collection.createRecord(context, {
    ...values,
    credentialId,
    tokenSuffix: token.slice(-TOKEN_SUFFIX_LENGTH),
    createdBy: context.caller.userId,
    createdAt: context.now,
  });
  const restaurants = context.scope
    .listRestaurants(nodeId)
    .filter((restaurant) => !restaurant.voidedAt)
    .map((restaurant) => ({ id: restaurant.id, name: restaurant.name }));
  return { ...key, lastUsedAt: null, token, endpoint: `${context.services.config.publicUrl}/sales-days`, restaurants };
};

const revokeApiKey = async (context, id, body) => {
  const key = await collection.voidRecord(context, id, body);
  await revokeCredential(context, key.credentialId);
  return key;
};

export const apiKeyService = { listRecords: listApiKeys, readRecord: readApiKey, voidRecord: revokeApiKey };
