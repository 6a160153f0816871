/** Each message is `[minutes ago, sender's first name, text, picture]`. The first of `members` creates the channel. */
export const CONVERSATIONS = [
  {
    type: "org",
    messages: [
      [8700, "Olivia", "Welcome to Trivet, everyone. Schedules, checklists and messages now live in one place."],
      [4400, "Priya", "Harbor Point passed its health inspection with an A. Well done, Hannah and team!"],
      [4380, "Hannah", "All credit to the morning crew 🙌"],
      [
        1500,
        "Olivia",
        "Fish tacos are this week's feature at all three restaurants. Three to a plate, lime on the side.",
        "tacos",
      ],
      [1470, "Tomás", "We sold out by 8 last night. Doubling the cod order."],
      [95, "Priya", "Reminder: holiday time-off requests close on Friday."],
    ],
  },
  {
    type: "group",
    name: "Canal Street crew",
    members: ["Marcus", "Lucía", "Devon", "Mei"],
    messages: [
      [1620, "Devon", "Walk-in is relabelled and rotated.", "walkIn"],
      [1610, "Marcus", "That is a thing of beauty. It's going on the big screen."],
      [190, "Marcus", "Party of 14 booked for 7 tomorrow. One nut allergy."],
      [184, "Lucía", "I can take them. Tables 5 to 8?"],
      [183, "Marcus", "Perfect, thanks"],
      [26, "Mei", "We're down to the last sleeve of large lids"],
      [25, "Mei", "And the ice machine is making that noise again"],
      [12, "Devon", "There's another case of lids behind the flour 👍"],
    ],
  },
  {
    type: "group",
    name: "Managers",
    members: ["Priya", "Olivia", "Marcus", "Hannah", "Tomás"],
    messages: [
      [3000, "Priya", "Please have next week's schedules published by Thursday."],
      [2950, "Tomás", "Maple Heights is done."],
      [410, "Hannah", "Can anyone spare a case of buns? Our delivery was short."],
      [395, "Marcus", "We can. I'll send a transfer."],
    ],
  },
  {
    type: "direct",
    members: ["Lucía", "Marcus"],
    messages: [
      [2900, "Lucía", "Hi Marcus, my classes move to mornings next month. Could I switch to evenings?"],
      [2860, "Marcus", "Of course. Update your availability and I'll plan around it."],
      [2855, "Lucía", "Done, thank you!"],
    ],
  },
  {
    type: "direct",
    members: ["Priya", "Olivia"],
    messages: [[50, "Priya", "Do you have ten minutes tomorrow to go over food cost?"]],
  },
];
