import { indexBy, normalizeSearchText } from "#core/common/collections.js";
import { createCollection } from "#server/platform/collection.js";
import { createFieldProblem } from "#server/platform/problems.js";
import { insertSuppliers, listRestaurantSuppliers, unlinkSupplierItems } from "./queries.js";

const collection = createCollection({ table: "suppliers", kind: "supplier" });

const getNameKey = ({ name }) => normalizeSearchText(name.trim());

/** Returns the active supplier `supplierId` of restaurant `nodeId`, or undefined when no id is given. */
export const requireSupplier = async (context, nodeId, supplierId) => {
  if (!supplierId) return undefined;
  const supplier = await collection.readRecord(context, supplierId);
  if (supplier.nodeId !== nodeId) throw createFieldProblem("supplierId", "other_restaurant");
  if (supplier.voidedAt) throw createFieldProblem("supplierId", "invalid");
  return supplier;
};

/** Creates those of `suppliers` that restaurant `nodeId` lacks by name. Returns `findSupplierId(name)`. */
export const ensureSuppliers = async (context, nodeId, suppliers) => {
  const suppliersByKey = indexBy(await listRestaurantSuppliers(context.db, nodeId), getNameKey);
  const missing = [...indexBy(suppliers, getNameKey).values()].filter((row) => !suppliersByKey.has(getNameKey(row)));
  for (const supplier of await insertSuppliers(context.db, nodeId, missing)) {
    suppliersByKey.set(getNameKey(supplier), supplier);
    collection.recordChange(context, "create", { after: supplier });
  }
  return (name) => (name ? suppliersByKey.get(getNameKey({ name })).id : undefined);
};

export const supplierService = {
  ...collection,
  createRecord: (context, values) => {
    context.scope.requireRestaurant(values.nodeId);
    return collection.createRecord(context, values);
  },
  voidRecord: async (context, id, body) => {
    const supplier = await collection.voidRecord(context, id, body);
    await unlinkSupplierItems(context.db, supplier);
    context.publishChange("item", { nodeId: supplier.nodeId });
    return supplier;
  },
};
