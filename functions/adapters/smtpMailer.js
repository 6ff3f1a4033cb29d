const SMTP_TIMEOUT_MS = 10_000;

/** Sends plain-text mail. The settings are getters because secrets exist only during a request. */
const createSmtpMailer = ({ getSmtpUrl, getSender }) => ({
  sendMail: async ({ to, subject, text }) => {
    const { createTransport } = await import('nodemailer');
    const transport = createTransport({
      url: getSmtpUrl(),
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
    await transport.sendMail({ from: getSender(), to, subject, text });
  },
});

export { createSmtpMailer };
