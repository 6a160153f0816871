const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

const buildWindows = (weekdays, start, end) => weekdays.map((weekday) => ({ weekday, start, end }));

const STUDENT = [...buildWindows([1, 2, 3, 4, 5], "16:00", "23:30"), ...buildWindows([0, 6], "08:00", "23:30")];
const DAYTIME = buildWindows(WEEKDAYS, "06:00", "17:00");

/** The kiosk PIN of every demo employee. */
export const DEMO_PIN = "2580";

/** The jobs of one restaurant. The manager takes the first, then the crew with accounts, then those without. */
export const JOBS = [
  { position: "Manager", payRate: "26.00" },
  { position: "Server", payRate: "15.50", otherPositions: ["Host"] },
  { position: "Line cook", payRate: "19.00" },
  { position: "Bartender", payRate: "16.50", otherPositions: ["Server"] },
  { position: "Line cook", payRate: "18.25" },
  { position: "Server", payRate: "15.00" },
  { position: "Prep cook", payRate: "17.00", availability: DAYTIME },
  { position: "Dishwasher", payRate: "15.75" },
  { position: "Server", payRate: "15.00", availability: STUDENT },
  { position: "Sous chef", payRate: "22.50", otherPositions: ["Line cook"] },
  { position: "Host", payRate: "15.00", availability: STUDENT },
  { position: "Server", payRate: "15.25" },
  { position: "Line cook", payRate: "18.00" },
  { position: "Dishwasher", payRate: "15.50" },
];

/** Employees with no account, by restaurant index. */
export const NAMES_WITHOUT_ACCOUNT = [
  [
    "Omar Haddad",
    "Chloe Bennett",
    "Rosa Delgado",
    "Isaac Mensah",
    "Tessa Lindgren",
    "Victor Huang",
    "Amara Diallo",
    "Jonah Feld",
    "Paulo Ferreira",
    "Wes Callahan",
  ],
  [
    "Nadia Karim",
    "Ben Sutter",
    "Imani Brooks",
    "Carmen Vega",
    "Luka Petrov",
    "Zoe Whitaker",
    "Kenji Mori",
    "Maya Goldberg",
    "Felix Aubert",
    "Dara Quinn",
  ],
  [
    "Simone Laurent",
    "Arjun Mehta",
    "Bree Holloway",
    "Marta Kowalski",
    "Diego Salas",
    "Nina Park",
    "Caleb Strand",
    "Yara Nassar",
    "Owen Pruitt",
    "Lena Fischer",
  ],
];
