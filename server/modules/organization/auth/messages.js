const CODE_MESSAGES = {
  en: (code) => ({
    subject: `${code} is your Trivet sign-in code`,
    text: `Your Trivet sign-in code is ${code}. It works once, for 10 minutes. If you did not ask for it, ignore this message.`,
  }),
  es: (code) => ({
    subject: `${code} es tu código de acceso a Trivet`,
    text: `Tu código de acceso a Trivet es ${code}. Sirve una sola vez, durante 10 minutos. Si no lo pediste, ignora este mensaje.`,
  }),
};

export const buildCodeMessage = (language, code) => CODE_MESSAGES[language](code);
