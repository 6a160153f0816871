import { formatCsv } from "../../../core/common/csv.js";
import { buildUpload } from "../../apiClient.js";
import { buildPdf } from "../files/buildPdf.js";
import { MENU } from "../menu.js";

const buildDocument = (folder, title, lines) => ({ folder, name: `${title}.pdf`, contents: buildPdf(title, lines) });

const ORGANIZATION_FILES = [
  buildDocument("", "Employee handbook", [
    "Punch in when you are ready to work, and punch every break.",
    "Ask for time off in the app, two weeks ahead when you can.",
    "Stay home and tell your manager if you are sick.",
  ]),
  buildDocument("Food safety", "Holding temperatures", [
    "Cold food: 41 F or below.",
    "Hot food: 135 F or above.",
    "Cook poultry to 165 F.",
  ]),
  buildDocument("Food safety", "Hand washing", [
    "Wet, lather and scrub for 20 seconds.",
    "Rinse, and dry with a paper towel.",
  ]),
  buildDocument("Training", "First week checklist", [
    "Tour the kitchen and the exits.",
    "Shadow one opening and one closing shift.",
  ]),
  ...MENU.slice(0, 4).map(({ name, ingredients }) => buildDocument("Menu/Build cards", name, Object.keys(ingredients))),
  {
    folder: "Menu",
    name: "Price list.csv",
    contents: formatCsv(
      ["Item", "Price"],
      MENU.map(({ name, price }) => [name, price.toFixed(2)]),
    ),
  },
];

const LINKS = [
  { folder: "", name: "Benefits portal", url: "https://example.com/benefits" },
  { folder: "Training", name: "Food handler course", url: "https://example.com/food-handler" },
];

const shareFile = async (client, nodeId, { folder, name, contents }) => {
  const { url } = await client.post("/media", buildUpload(name, contents));
  await client.post("/shared-items", { nodeId, kind: "file", folder, name, url });
};

export const loadStep = async ({ owner, rootId, restaurants, dates, setClock }) => {
  for (const [index, file] of ORGANIZATION_FILES.entries()) {
    setClock(dates[index * 4], "10:00");
    await shareFile(owner, rootId, file);
  }
  for (const link of LINKS) await owner.post("/shared-items", { ...link, nodeId: rootId, kind: "link" });
  for (const { id, name, manager } of restaurants) {
    const lines = ["The gas shut-off is behind the fryers.", "Leave by the nearest exit and meet across the street."];
    await shareFile(manager, id, buildDocument("", `${name} emergency plan`, lines));
  }
};
