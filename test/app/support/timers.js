// An app never shuts down, so its cache and retry timers would outlive their test and keep Jest from exiting.
const pendingTimers = new Set();

for (const name of ["setTimeout", "setInterval"]) {
  const startTimer = globalThis[name];
  globalThis[name] = (...args) => {
    const timer = startTimer(...args);
    pendingTimers.add(timer);
    return timer.unref();
  };
}

beforeEach(() => {
  pendingTimers.forEach(clearTimeout);
  pendingTimers.clear();
});
