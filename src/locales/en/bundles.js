import calendar from "./calendar.json";
import common from "./common.json";
import dashboard from "./dashboard.json";
import display from "./display.json";
import equipment from "./equipment.json";
import files from "./files.json";
import forms from "./forms.json";
import imports from "./imports.json";
import inventory from "./inventory.json";
import messages from "./messages.json";
import organization from "./organization.json";
import payroll from "./payroll.json";
import people from "./people.json";
import recipes from "./recipes.json";
import reports from "./reports.json";
import sales from "./sales.json";
import schedule from "./schedule.json";
import timeClock from "./timeClock.json";

export const bundles = [
  calendar,
  common,
  dashboard,
  display,
  equipment,
  files,
  forms,
  imports,
  inventory,
  messages,
  organization,
  payroll,
  people,
  recipes,
  reports,
  sales,
  schedule,
  timeClock,
];
