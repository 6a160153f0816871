import { defineProblems } from "#server/platform/problems.js";

export const createMessagesProblem = defineProblems({
  not_channel_member: [403, "The caller is not a member of the channel"],
  not_group_admin: [403, "Only the group's admin may change it"],
  not_message_sender: [403, "Only the sender may delete the message"],
  group_required: [422, 'The action applies only to a channel of type "group"'],
  client_id_reused: [422, "The clientId was already used for a different message"],
});
