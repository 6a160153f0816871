/** One test login per role. The manager and the crew member work at the first restaurant. */
export const DEMO_LOGINS = {
  owner: "owner@demo.example",
  supervisor: "supervisor@demo.example",
  manager: "manager@demo.example",
  crew: "crew@demo.example",
};

/** Set DEMO_TIMEZONE to a zone where it is daytime to see the restaurants open. */
export const DEMO_TIMEZONE = process.env.DEMO_TIMEZONE ?? "America/New_York";
