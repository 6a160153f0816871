const PAY_KEYS = ["payRate", "payRates", "rate", "gross", "laborCost"];

/** Returns a copy of an audit payload without the keys that hold pay, at any depth. */
export const removePay = (value) => {
  if (Array.isArray(value)) return value.map(removePay);
  if (value === null || typeof value !== "object") return value;
  const entries = Object.entries(value).filter(([key]) => !PAY_KEYS.includes(key));
  return Object.fromEntries(entries.map(([key, child]) => [key, removePay(child)]));
};
