/** Registers the service worker that precaches the web app. Browsers offer none on plain HTTP. */
export const registerOfflineShell = () =>
  navigator.serviceWorker?.register("/app/service-worker.js", { scope: "/app" }).catch(() => {});
