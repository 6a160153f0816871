const isSlowest = (test) => test.path.endsWith("everyScreen.test.jsx");

/** Starts the longest suite first. With no cached timings Jest orders by file size, which would start it last. */
export default class SlowestFirstSequencer {
  sort(tests) {
    return [...tests.filter(isSlowest), ...tests.filter((test) => !isSlowest(test))];
  }

  cacheResults() {}
}
