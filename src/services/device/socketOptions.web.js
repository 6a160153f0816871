/** Browsers cannot set handshake headers, so the token travels as a subprotocol. */
export const buildSocketOptions = (token) => ({ protocols: ["bearer", token], WebSocket });
