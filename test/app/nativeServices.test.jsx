import { printAsync } from "expo-print";
import * as SecureStore from "expo-secure-store";
import { fileSystem } from "#src/services/device/fileSystem.js";
import { createSocketChat } from "#src/services/socketChat.js";
import { createTokenStorage } from "#src/services/tokenStorage.js";

jest.mock("expo-print", () => ({ printAsync: jest.fn() }));

test("closing the print sheet is not an error", async () => {
  printAsync.mockRejectedValueOnce({ code: "ERR_PRINT_INCOMPLETE" });

  await expect(fileSystem.printHtml("<p>Tag</p>")).resolves.toBeUndefined();
});

test("a failed print job is an error", async () => {
  printAsync.mockRejectedValueOnce({ code: "ERR_PRINTING_JOB_FAILED" });

  await expect(fileSystem.printHtml("<p>Tag</p>")).rejects.toEqual({ code: "ERR_PRINTING_JOB_FAILED" });
});

test("a token that cannot be decrypted reads as missing", async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error("Could not decrypt the value"));

  await expect(createTokenStorage("user").readToken()).resolves.toBeNull();
});

describe("the chat socket", () => {
  const sockets = [];

  class FakeWebSocket {
    static CLOSING = 2;
    readyState = 1;
    listeners = {};
    constructor(_url, _protocols, options) {
      this.options = options;
      sockets.push(this);
    }
    addEventListener(type, listener) {
      this.listeners[type] = listener;
    }
    removeEventListener() {}
    send() {}
    close() {}
  }

  let connection;
  beforeEach(async () => {
    jest.useFakeTimers();
    globalThis.WebSocket = FakeWebSocket;
    sockets.length = 0;
    const callbacks = { onFrame: () => {}, onOpen: () => {}, onClose: () => {} };
    connection = createSocketChat("https://trivet.example").connect({ token: "secret", ...callbacks });
    await jest.advanceTimersByTimeAsync(1);
    sockets[0].listeners.open({});
  });
  afterEach(() => {
    connection.close();
    jest.useRealTimers();
  });

  test("sends the token in a handshake header", () => {
    expect(sockets[0].options.headers).toEqual({ authorization: "Bearer secret" });
  });

  test("is replaced when it does not answer after the app resumes", async () => {
    connection.reconnect();
    await jest.advanceTimersByTimeAsync(11000);

    expect(sockets).toHaveLength(2);
  });

  test("is kept when it answers after the app resumes", async () => {
    connection.reconnect();
    sockets[0].listeners.message({ data: '{"type":"pong"}' });
    await jest.advanceTimersByTimeAsync(11000);

    expect(sockets).toHaveLength(1);
  });
});
