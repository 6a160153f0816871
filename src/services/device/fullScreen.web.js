// The browser may refuse, and the page then stays in its window.
const ignoreError = () => {};

export const fullScreen = document.fullscreenEnabled
  ? {
      enter: () => document.documentElement.requestFullscreen().catch(ignoreError),
      exit: () => document.fullscreenElement && document.exitFullscreen().catch(ignoreError),
    }
  : null;
