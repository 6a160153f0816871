import { createContext } from "react";

/** The toast element. A phone's modal covers the app's own toast, so each modal renders it again. */
export const ToastContext = createContext(null);
