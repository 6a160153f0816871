import { createOrganization, signIn } from "../../accounts.js";
import { DEMO_LOGINS } from "../settings.js";

const RESTAURANTS = [
  { name: "Canal Street", isInArea: true, manager: "Marcus Bell", crew: ["Lucía Ortega", "Devon Price", "Mei Tanaka"] },
  { name: "Harbor Point", isInArea: true, manager: "Hannah Weiss", crew: ["Andre Coleman", "Sofia Marino"] },
  { name: "Maple Heights", isInArea: false, manager: "Tomás Rivera", crew: ["Grace Okafor", "Eli Novak"] },
];

const buildEmail = (displayName) => `${displayName.split(" ")[1].toLowerCase()}@demo.example`;

/** Adds `rootId`, `area`, the `owner` and `supervisor` clients, and `restaurants` with `manager` and `crew` clients. */
export const loadStep = async (demo) => {
  demo.setClock(demo.dates[0], "06:00");
  const [first] = RESTAURANTS;
  const organization = await createOrganization(demo.server, {
    email: DEMO_LOGINS.owner,
    name: "Copper Skillet Group",
    displayName: "Olivia Hart",
    restaurantName: first.name,
    timezone: demo.timezone,
  });
  const area = await organization.addNode({ type: "area", name: "Downtown" });

  // A token from eight weeks ago would have expired by the end of the history, so each user signs in again now.
  const signInNow = async (email) => {
    demo.server.clock.setTime(null);
    const client = await signIn(demo.server, email);
    demo.setClock(demo.dates[0], "06:00");
    return client;
  };
  const addUser = async (roleKey, nodeId, displayName, email = buildEmail(displayName)) => {
    await organization.addUser(roleKey, nodeId, { displayName, email });
    return signInNow(email);
  };

  const restaurants = [];
  for (const { name, isInArea, manager, crew } of RESTAURANTS) {
    const parentId = isInArea ? area.id : organization.rootId;
    const isFirst = name === first.name;
    const node = isFirst
      ? await organization.owner.patch(`/nodes/${organization.restaurant.id}`, { parentId })
      : await organization.addNode({ name, parentId });
    const restaurant = {
      ...node,
      crew: [],
      manager: await addUser("manager", node.id, manager, isFirst ? DEMO_LOGINS.manager : undefined),
    };
    for (const displayName of crew) {
      restaurant.crew.push(
        await addUser("crew", node.id, displayName, displayName === first.crew[0] ? DEMO_LOGINS.crew : undefined),
      );
    }
    restaurants.push(restaurant);
  }

  const supervisor = await addUser("supervisor", area.id, "Priya Nair", DEMO_LOGINS.supervisor);
  Object.assign(demo, {
    rootId: organization.rootId,
    area,
    restaurants,
    supervisor,
    owner: await signInNow(DEMO_LOGINS.owner),
  });
};
