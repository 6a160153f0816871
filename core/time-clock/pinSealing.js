// A kiosk must queue PINs while offline, and any hash or device-held key would yield four digits at once. So each PIN
// is encrypted to the server's public key (NaCl box) under a one-time key pair that the device does not keep.
import nacl from "tweetnacl";

export const SEALING_KEY_LENGTH = nacl.box.secretKeyLength;

// A constant nonce is safe because every sender key seals one message only.
const NONCE = new Uint8Array(nacl.box.nonceLength);

const encodeAscii = (text) => Uint8Array.from(text, (character) => character.charCodeAt(0));

const encodeHex = (bytes) => Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");

const decodeHex = (hex) => Uint8Array.from(hex.match(/../g), (pair) => Number.parseInt(pair, 16));

/** The digest ties a sealed PIN to its punches, so a copy of it cannot authorize others. */
const hashPunches = ({ employeeId, punches }) => {
  const text = [employeeId, ...punches.flatMap(({ id, type, at }) => [id, type, at])].join();
  return encodeHex(nacl.hash(encodeAscii(text)));
};

/** Both keys are hexadecimal. */
export const derivePublicKey = (secretKey) => encodeHex(nacl.box.keyPair.fromSecretKey(decodeHex(secretKey)).publicKey);

/** Returns hexadecimal text. `randomBytes` must be SEALING_KEY_LENGTH fresh bytes from a secure generator. */
export const sealPin = ({ pin, employeeId, punches }, { publicKey, randomBytes }) => {
  const senderKeys = nacl.box.keyPair.fromSecretKey(randomBytes);
  const message = encodeAscii(`${pin}:${hashPunches({ employeeId, punches })}`);
  const box = nacl.box(message, NONCE, decodeHex(publicKey), senderKeys.secretKey);
  return encodeHex(senderKeys.publicKey) + encodeHex(box);
};

/** Returns the PIN, or null when `sealedPin` was sealed to another key or for other punches. */
export const unsealPin = ({ sealedPin, employeeId, punches }, secretKey) => {
  const bytes = decodeHex(sealedPin);
  if (bytes.length <= nacl.box.publicKeyLength) return null;
  const senderKey = bytes.slice(0, nacl.box.publicKeyLength);
  const message = nacl.box.open(bytes.slice(senderKey.length), NONCE, senderKey, decodeHex(secretKey));
  if (!message) return null;
  const [pin, digest] = String.fromCharCode(...message).split(":");
  return digest === hashPunches({ employeeId, punches }) ? pin : null;
};
