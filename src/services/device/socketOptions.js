/** React Native's WebSocket takes handshake headers as a third argument. */
export const buildSocketOptions = (token) => ({
  protocols: [],
  WebSocket: class extends WebSocket {
    constructor(url, protocols) {
      super(url, protocols, { headers: { authorization: `Bearer ${token}` } });
    }
  },
});
