/**
 * The services that an entry point passes to createApp. No method rejects on a network or server failure.
 *
 * @typedef {{ status: number, code: string }} Problem A problem+json body. Status 0 means no reply from the server.
 * @typedef {{ data?: unknown, topics?: string[], problem?: Problem }} Result
 *
 * @typedef {object} DataAccess
 * @property {(request: { method?, url, params?, body?, token?, idempotencyKey?, timeoutMs?, onProgress? })
 *   => Promise<Result>} sendRequest
 * @property {(listener: (status: { isOnline: boolean, clockOffsetMs?: number }) => void) => void} onStatusChange
 *
 * @typedef {object} Chat
 * @property {(options: { token, onFrame, onOpen, onClose }) => ChatConnection} connect
 * @typedef {object} ChatConnection
 * @property {(frame: { clientId: string }) => Promise<Result>} sendFrame Resolves on the frame with that clientId.
 * @property {() => void} reconnect Skips the remaining backoff if disconnected, and otherwise checks the connection.
 * @property {() => void} close
 *
 * @typedef {object} MediaStorage
 * @property {(upload: { token, id, file, onProgress }) => Promise<Result>} uploadFile
 * @property {(path: string) => string} resolveUrl Makes a server path absolute.
 *
 * @typedef {object} NotificationService
 * @property {() => Promise<void>} register Called after sign-in.
 * @property {(handler: (notice: LocalNotice) => void) => () => void} onReceive
 * @property {(notice: LocalNotice & { id: string, at: string }) => void} schedule Replaces a notice with that id.
 *   One whose `at` has passed is not delivered.
 * @typedef {{ text: string, link?: string }} LocalNotice
 *
 * @typedef {{ dataAccess: DataAccess, chat: Chat, mediaStorage: MediaStorage, notifications?: NotificationService }}
 *   Services
 */

export const NETWORK_PROBLEM = { status: 0, code: "network_unavailable" };

export const STORAGE_PROBLEM = { status: 0, code: "storage_unavailable" };
