/** Builds the HTTP request of a "records" entry. A body with `sentAt` gets the device clock at each attempt. */
export const buildRecordRequest = ({ id, request }, token) => ({
  ...request,
  body: request.body?.sentAt ? { ...request.body, sentAt: new Date().toISOString() } : request.body,
  token,
  idempotencyKey: id,
});
