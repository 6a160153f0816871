// An app never shuts down, so its cache and retry timers would outlive their test and keep Jest from exiting.
const pendingTimers = new Set();
let isSuiteFinished = false;

const clearPendingTimers = () => {
  pendingTimers.forEach((timer) => clearTimeout(timer));
  pendingTimers.clear();
};

for (const name of ["setTimeout", "setInterval"]) {
  const startTimer = globalThis[name];
  globalThis[name] = (...args) => {
    const timer = startTimer(...args);
    pendingTimers.add(timer);
    if (isSuiteFinished) clearPendingTimers();
    return timer;
  };
}

beforeEach(clearPendingTimers);

afterAll(() => {
  isSuiteFinished = true;
  clearPendingTimers();
});
