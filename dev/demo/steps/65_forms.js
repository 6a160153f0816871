import { createRequire } from "node:module";
import { addDays, countDaysBetween, MINUTE_MS } from "../../../core/common/time.js";
import { buildStarterTemplate } from "../../../core/forms/starters.js";
import { generateDueAssignments } from "../../../server/modules/forms/repeats/generation.js";
import { runInContext } from "../../../server/platform/context.js";
import { buildUpload } from "../../apiClient.js";
import { buildSubmission, drawSignature, FAILING_COOLER, REVIEW_ANSWERS } from "../forms/answers.js";

const { starters } = createRequire(import.meta.url)("../../../src/locales/en/forms.json").forms;

const DUE_TIMES = { opening: "10:00", foodSafetyFahrenheit: "15:00", closing: "23:00" };
const SUBMIT_LEAD_MS = 25 * MINUTE_MS;
const UNREVIEWED_DAY_COUNT = 3;

const createTemplate = (demo, name) =>
  demo.owner.post(
    "/form-templates",
    buildStarterTemplate(name, (key) => key.split(".").reduce((texts, part) => texts[part], starters)),
  );

const uploadSignature = async (client) =>
  (await client.post("/media", buildUpload("signature.png", await drawSignature()))).url;

const reportWarmCooler = (restaurant, crewMember, formAssignmentId) =>
  crewMember.post("/repair-tickets", {
    assetId: restaurant.assets.find(({ name }) => name === "Walk-in cooler").id,
    description: "Too warm again, and there is frost on the back coil.",
    formAssignmentId,
    fieldKey: "coldHold",
  });

const submitAssignment = async (demo, { id, nodeId }, { template, daysAgo, signatureUrls }) => {
  const restaurant = demo.restaurants.find((candidate) => candidate.id === nodeId);
  const crewMember = restaurant.crew[daysAgo % restaurant.crew.length];
  const isCoolerWarm =
    restaurant === demo.restaurants[FAILING_COOLER.restaurantIndex] && FAILING_COOLER.daysAgo.includes(daysAgo);
  const options = { random: demo.random, signatureUrl: signatureUrls.get(crewMember), isCoolerWarm };
  const { needsAction, failedKeys } = await crewMember.post(
    `/form-assignments/${id}/submit`,
    buildSubmission(template.fields, options),
  );
  if (needsAction && daysAgo > UNREVIEWED_DAY_COUNT) {
    await restaurant.manager.post(`/form-assignments/${id}/follow-up`, { note: "Checked with the shift lead." });
  }
  if (failedKeys.includes("coldHold") && daysAgo === FAILING_COOLER.daysAgo.at(-1))
    await reportWarmCooler(restaurant, crewMember, id);
};

const replayDay = async (demo, date, { templates, signatureUrls }) => {
  demo.setClock(date, "00:05");
  // Only this module's task runs, since the others would act on a history that is still incomplete.
  await runInContext(demo.server.app.services, { token: demo.owner.token }, generateDueAssignments);
  const { data: assignments } = await demo.owner.get("/form-assignments", { status: "open" });
  const daysAgo = countDaysBetween(date, demo.today);

  for (const template of templates) {
    const submitTime = demo.getInstant(date, template.dueTime) - SUBMIT_LEAD_MS;
    if (submitTime > demo.now) return;
    demo.server.clock.setTime(submitTime);
    // The test logins' restaurant keeps today's later forms open at any hour.
    const skippedNodeId = daysAgo === 0 && template !== templates[0] ? demo.restaurants[0].id : null;
    const dueAssignments = assignments.filter(
      ({ templateId, nodeId }) => templateId === template.id && nodeId !== skippedNodeId,
    );
    await Promise.all(
      dueAssignments.map((assignment) => submitAssignment(demo, assignment, { template, daysAgo, signatureUrls })),
    );
  }
};

const writeReviews = async (demo) => {
  const [{ id: nodeId, manager, employees }] = demo.restaurants;
  demo.setClock(addDays(demo.today, -6), "15:30");
  const { id: templateId } = await createTemplate(demo, "review");
  const answers = { ...REVIEW_ANSWERS, signature: await uploadSignature(manager) };
  const review = await manager.post(`/form-templates/${templateId}/submit`, {
    nodeId,
    subjectId: employees[1].id,
    answers,
  });
  await manager.post(`/form-assignments/${review.id}/share`);

  const due = demo.getInstant(addDays(demo.today, 5), "17:00");
  await demo.supervisor.post("/form-assignments", {
    templateId,
    nodeId,
    assigneeId: manager.user.id,
    subjectId: employees[2].id,
    due,
  });
};

export const loadStep = async (demo) => {
  demo.setClock(demo.dates[0], "06:30");
  const templates = [];
  for (const [name, dueTime] of Object.entries(DUE_TIMES)) {
    const template = await createTemplate(demo, name);
    await demo.owner.post("/form-repeats", {
      templateId: template.id,
      nodeId: demo.rootId,
      frequency: "daily",
      times: [dueTime],
    });
    templates.push({ ...template, dueTime });
  }
  const signatureUrls = new Map();
  for (const client of demo.restaurants.flatMap(({ crew }) => crew))
    signatureUrls.set(client, await uploadSignature(client));

  for (const date of demo.dates) await replayDay(demo, date, { templates, signatureUrls });
  await writeReviews(demo);
};
