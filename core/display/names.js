/** Shortens "Lucía Ortega" or "Ortega, Lucía" to "Lucía O.", because guests may see the display. */
export const abbreviateName = (fullName) => {
  const nameWithoutSuffix = fullName.replace(/,?\s+(Jr|Sr|II|III|IV)\.?$/i, "");
  const words = nameWithoutSuffix.split(",").reverse().join(" ").trim().split(/\s+/);
  return words.length === 1 ? words[0] : `${words[0]} ${Array.from(words.at(-1))[0].toUpperCase()}.`;
};

export const getInitials = (abbreviatedName) =>
  abbreviatedName
    .split(" ")
    .map((word) => Array.from(word)[0])
    .join("")
    .toUpperCase();
