export type EmailMessage = {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** PNG images that `html` references as `cid:<contentId>`. */
  inlineImages: { contentId: string; content: Buffer }[];
};

/** `sendEmail` throws `IntegrationError` on failure. */
export type Mailer = { sendEmail: (message: EmailMessage) => Promise<void> };
