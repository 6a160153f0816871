import { indexBy } from "../../../core/common/collections.js";
import { MINUTE_MS } from "../../../core/common/time.js";
import { uploadPicture } from "../display/pictures.js";
import { CONVERSATIONS } from "../messages/conversations.js";

// Everyone has read the messages that are older than this.
const UNREAD_MINUTES = 120;

const openChannel = async ({ type, name }, members) => {
  if (type === "org") return (await members[0].get("/channels")).data.find((channel) => channel.type === "org");
  return members[0].post("/channels", { type, name, memberIds: members.map(({ user }) => user.id) });
};

export const loadStep = async (demo) => {
  const clients = [demo.owner, demo.supervisor, ...demo.restaurants.flatMap(({ manager, crew }) => [manager, ...crew])];
  const clientsByName = indexBy(clients, ({ user }) => user.displayName.split(" ")[0]);

  for (const conversation of CONVERSATIONS) {
    const members = conversation.members?.map((name) => clientsByName.get(name)) ?? clients;
    const path = `/channels/${(await openChannel(conversation, members)).id}`;
    for (const [ageInMinutes, senderName, text, picture] of conversation.messages) {
      const sender = clientsByName.get(senderName);
      demo.server.clock.setTime(demo.now - ageInMinutes * MINUTE_MS);
      await sender.post(`${path}/messages`, { text, imageUrl: picture && (await uploadPicture(sender, picture)) });
      await sender.post(`${path}/read`);
    }
    const seq = conversation.messages.filter(([ageInMinutes]) => ageInMinutes > UNREAD_MINUTES).length;
    for (const member of members) await member.post(`${path}/read`, { seq });
  }
};
