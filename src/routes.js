// Only .jsx files are routes, so styles.js, api.js and hooks can sit beside their screens.
export const routes = require.context("./screens", true, /\.jsx$/);
