/** `employeeIndex` selects from a restaurant's employees, whose first is its manager. */
export const POSTS = [
  {
    kind: "recognition",
    ageInDays: 12,
    employeeIndex: 5,
    text: "Covered two closes in one week without being asked twice.",
  },
  {
    kind: "recognition",
    ageInDays: 3,
    employeeIndex: 2,
    picture: "walkIn",
    text: "Relabelled and rotated the whole walk-in. The inspector took a photo for her training class.",
  },
  {
    kind: "recognition",
    ageInDays: 1,
    employeeIndex: 1,
    text: "A guest wrote in to say you handled her son's allergy better than anywhere they have eaten.",
  },
  {
    kind: "announcement",
    ageInDays: 2,
    text: "Holiday time-off requests close on Friday. Ask in the app under Schedule.",
  },
];

export const ORGANIZATION_POST = {
  kind: "announcement",
  text: "Fish tacos are this week's feature. Sell the most and pick your shifts.",
};

export const AWARDS = [
  { employeeIndex: 1, points: 50, reason: "Named in a five-star review" },
  { employeeIndex: 2, points: 40, reason: "Reorganized the walk-in" },
  { employeeIndex: 3, points: 30, reason: "Trained two new hires" },
  { employeeIndex: 4, points: 25, reason: "Covered a shift at short notice" },
  { employeeIndex: 5, points: 20, reason: "Most milkshakes sold" },
  { employeeIndex: 6, points: 15, reason: "Spotted the freezer door ajar" },
  { employeeIndex: 7, points: 10, reason: "Stayed to help close" },
  { employeeIndex: 8, points: 10, reason: "Kept the line moving in the rush" },
];
