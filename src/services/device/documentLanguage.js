/** A phone app has no document. */
export const setDocumentLanguage = () => {};
