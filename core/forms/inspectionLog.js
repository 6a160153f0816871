// Renders the response of GET /form-log. `helpers` is `{ t, format }`, with `format` in the restaurant's zone.
import moment from "moment-timezone";
import { formatCsv } from "../common/csv.js";
import { buildHtmlDocument, escapeHtml } from "../common/html.js";
import { calculateScore } from "./answers.js";
import { findVersionFields } from "./assignments.js";
import { describeAnswer, describeRule } from "./descriptions.js";

const PRINT_COLUMNS = ["question", "answer", "rule", "outcome", "correctiveAction"];
const CSV_COLUMNS = [
  "restaurant",
  "time",
  "form",
  "person",
  "question",
  "value",
  "unit",
  "rule",
  "outcome",
  "correctiveAction",
  "followUp",
];

const CSS = `
  h1 { margin: 0; font-size: 20px; }
  h2 { margin: 16px 0 4px; font-size: 13px; }
  section { break-inside: avoid; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 3px 6px; border: 1px solid gray; text-align: left; vertical-align: top; overflow-wrap: anywhere; }
  th:first-child { width: 32%; }
  th:last-child { width: 26%; }
  .failed { font-weight: bold; }`;

const listAnswerRows = (result, versions, helpers) =>
  findVersionFields(versions, result)
    .filter((field) => field.key in result.answers)
    .map((field) => {
      const isFailed = result.failedKeys.includes(field.key);
      const answer = describeAnswer(field, result.answers[field.key], helpers);
      return {
        isFailed,
        question: field.label,
        answer,
        // A spreadsheet gets a number as a plain decimal, with its unit in another column.
        value: field.type === "number" ? result.answers[field.key] : answer,
        unit: field.unit,
        rule: describeRule(field, helpers),
        outcome: helpers.t(isFailed ? "forms.failed" : "forms.passed"),
        correctiveAction: result.correctiveActions[field.key],
      };
    });

const describeFollowUp = ({ followUpNote, followedUpByName }) =>
  followUpNote ? `${followedUpByName}: ${followUpNote}` : "";

export const summarizeLog = ({ data }) => {
  const sumCounts = (key) => data.reduce((total, result) => total + result[key], 0);
  const counts = { answeredCount: sumCounts("answeredCount"), failedCount: sumCounts("failedCount") };
  return { ...counts, formCount: data.length, score: calculateScore(counts) };
};

/** Returns one row per answer. */
export const buildLogCsv = ({ data, versions }, restaurant, helpers) => {
  const rows = data.flatMap((result) => {
    const resultCells = {
      restaurant: restaurant.name,
      time: moment.tz(result.submittedAt, restaurant.timezone).format("YYYY-MM-DD HH:mm"),
      form: result.title,
      person: result.submittedByName,
      followUp: describeFollowUp(result),
    };
    return listAnswerRows(result, versions, helpers).map((row) => ({ ...resultCells, ...row }));
  });
  return formatCsv(
    CSV_COLUMNS.map((column) => helpers.t(`forms.log.columns.${column}`)),
    rows.map((row) => CSV_COLUMNS.map((column) => row[column])),
  );
};

const renderTextElement = (tagName, text) => `<${tagName}>${escapeHtml(text)}</${tagName}>`;

const renderAnswerRow = (row) => {
  const cells = PRINT_COLUMNS.map((column) => renderTextElement("td", row[column]));
  return `<tr class="${row.isFailed ? "failed" : ""}">${cells.join("")}</tr>`;
};

const renderResult = (result, versions, helpers) => {
  const { t, format } = helpers;
  const time = `${format.formatDate(result.submittedAt)}, ${format.formatTime(result.submittedAt)}`;
  const headers = PRINT_COLUMNS.map((column) => renderTextElement("th", t(`forms.log.columns.${column}`)));
  const rows = listAnswerRows(result, versions, helpers).map(renderAnswerRow);
  const followUp = describeFollowUp(result);
  return `<section>
    ${renderTextElement("h2", [result.title, time, result.submittedByName].join(" · "))}
    <table><thead><tr>${headers.join("")}</tr></thead><tbody>${rows.join("")}</tbody></table>
    ${followUp && renderTextElement("p", `${t("forms.log.columns.followUp")} · ${followUp}`)}
  </section>`;
};

export const buildLogHtml = ({ data, versions }, { restaurant, period }, helpers) => {
  const { t, format } = helpers;
  const title = `${t("forms.log.title")} · ${restaurant.name}`;
  const bodyHtml = [
    renderTextElement("h1", title),
    renderTextElement("p", `${format.formatDate(period.from)} – ${format.formatDate(period.to)}`),
    ...data.map((result) => renderResult(result, versions, helpers)),
  ].join("\n");
  return buildHtmlDocument({ title, css: CSS, bodyHtml });
};
