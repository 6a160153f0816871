/** Returns a seeded generator of floats in [0, 1): a 32-bit xorshift, for reproducible and not for secret values. */
export const createRandom = (seed) => {
  // The multiplication spreads small seeds over all 32 bits. The state must not be zero.
  const state = Int32Array.of(Math.imul(seed, 0x9e3779b1) || 1);
  return () => {
    state[0] ^= state[0] << 13;
    state[0] ^= state[0] >>> 17;
    state[0] ^= state[0] << 5;
    return (state[0] >>> 0) / 2 ** 32;
  };
};
