/** Screen readers choose their voice, and browsers their spelling dictionary, by the document's language. */
export const setDocumentLanguage = (language) => {
  document.documentElement.lang = language;
};
