import {
  followUpSchema,
  FORM_PERMISSIONS,
  selfStartedSubmissionSchema,
  submissionSchema,
} from "#core/forms/schemas.js";
import { followUpAssignment, shareAssignment, submitAssignment, submitSelfStartedForm } from "./service.js";

export const routes = [
  {
    method: "POST",
    url: "/form-assignments/:id/submit",
    summary: "Submit and score an assignment's answers",
    permission: "forms.fill",
    body: submissionSchema,
    handler: (context, { params, body }) => submitAssignment(context, params.id, body),
  },
  {
    method: "POST",
    url: "/form-templates/:id/submit",
    summary: "Submit answers to a template without an assignment",
    permission: "forms.fill",
    body: selfStartedSubmissionSchema,
    status: 201,
    handler: (context, { params, body }) => submitSelfStartedForm(context, params.id, body),
  },
  {
    method: "POST",
    url: "/form-assignments/:id/follow-up",
    summary: "Record that a result's failed answers were dealt with",
    permission: "forms.assign",
    body: followUpSchema,
    handler: (context, { params, body }) => followUpAssignment(context, params.id, body),
  },
  {
    method: "POST",
    url: "/form-assignments/:id/share",
    summary: "Share a confidential result with its subject",
    permission: FORM_PERMISSIONS,
    handler: (context, { params }) => shareAssignment(context, params.id),
  },
];
