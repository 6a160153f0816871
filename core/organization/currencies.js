/** ISO 4217 codes. Amounts keep two decimals, so currencies with three are not offered. */
// prettier-ignore
export const CURRENCIES = [
  "AED", "ARS", "AUD", "BOB", "BRL", "CAD", "CHF", "CLP", "CNY", "COP", "CRC", "CZK", "DKK", "DOP", "EGP", "EUR",
  "GBP", "GTQ", "HKD", "HNL", "HUF", "ILS", "INR", "JPY", "KES", "MAD", "MXN", "MYR", "NGN", "NIO", "NOK", "NZD",
  "PEN", "PHP", "PLN", "QAR", "RON", "SAR", "SEK", "SGD", "THB", "TRY", "TWD", "USD", "UYU", "ZAR",
];
