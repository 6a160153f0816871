/** Creates an organization with a manager and a crew member, their direct channel, and the organization channel. */
export const createTeam = async (server) => {
  const organization = await server.createOrganization();
  const manager = await organization.addUser("manager");
  const crew = await organization.addUser("crew");
  const [orgChannel] = (await crew.get("/channels")).data;
  const direct = await manager.post("/channels", { type: "direct", memberIds: [crew.user.id] });
  const createGroup = () => manager.post("/channels", { type: "group", name: "Closers", memberIds: [crew.user.id] });
  return { ...organization, manager, crew, orgChannel, direct, createGroup };
};

export const postMessage = (client, channel, text, values) =>
  client.post(`/channels/${channel.id}/messages`, { text, ...values });

export const listTexts = async (client, channel, query) =>
  (await client.get(`/channels/${channel.id}/messages`, query)).data.map((message) => message.text);
