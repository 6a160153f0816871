const INVITATION_MESSAGES = {
  en: ({ invitee, inviter, organization, link }) => ({
    subject: `${inviter} invited you to ${organization} on Trivet`,
    text: [
      `Hello ${invitee},`,
      `${inviter} has added you to ${organization} on Trivet, the app for your shifts, time clock, checklists and team messages.`,
      `Open ${link} and sign in with this email address. There is no password: we send you a code each time.`,
    ].join("\n\n"),
  }),
  es: ({ invitee, inviter, organization, link }) => ({
    subject: `${inviter} te invitó a ${organization} en Trivet`,
    text: [
      `Hola, ${invitee}:`,
      `${inviter} te agregó a ${organization} en Trivet, la app para tus turnos, marcaciones, listas de control y mensajes del equipo.`,
      `Abre ${link} e inicia sesión con este correo. No hay contraseña: te enviamos un código cada vez.`,
    ].join("\n\n"),
  }),
};

// Phones offer any six-digit number in a mail as a one-time code, so "Store 104233" is written "Store 104 233".
const splitDigitRuns = (name) => name.replace(/\d{3}(?=\d{3})/g, "$& ");

export const enqueueInvitationMail = (context, user, language = "en") => {
  const message = INVITATION_MESSAGES[language]({
    invitee: splitDigitRuns(user.displayName),
    inviter: splitDigitRuns(context.caller.displayName),
    organization: splitDigitRuns(context.organization.name),
    link: `${context.services.config.publicUrl}/app`,
  });
  return context.enqueueMail({ to: user.email, ...message });
};
