import { nodeQuerySchema } from "#core/common/fields.js";
import {
  assignmentBatchSchema,
  assignmentPatchSchema,
  assignmentQuerySchema,
  assignmentSchema,
  FORM_PERMISSIONS,
} from "#core/forms/schemas.js";
import { createCollectionRoutes } from "#server/platform/collection.js";
import { assignmentService, createAssignmentBatch, readWorklist } from "./service.js";

export const routes = [
  ...createCollectionRoutes({
    url: "/form-assignments",
    noun: "form assignment",
    service: assignmentService,
    readPermission: FORM_PERMISSIONS,
    writePermission: "forms.assign",
    schemas: { query: assignmentQuerySchema, create: assignmentSchema, update: assignmentPatchSchema },
  }),
  {
    method: "POST",
    url: "/form-assignments/batch",
    summary: "Assign a template to several people, or to every restaurant beneath a node",
    permission: "forms.assign",
    body: assignmentBatchSchema,
    status: 201,
    handler: (context, { body }) => createAssignmentBatch(context, body),
  },
  {
    method: "GET",
    url: "/form-worklist",
    summary: "Read the open assignments with the fields of their template versions",
    permission: FORM_PERMISSIONS,
    query: nodeQuerySchema,
    handler: (context, { query }) => readWorklist(context, query),
  },
];
