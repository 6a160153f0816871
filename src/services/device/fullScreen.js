// A phone app already fills the screen.
export const fullScreen = null;
