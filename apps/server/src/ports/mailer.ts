export interface Mailer {
  sendEmail(email: Email): Promise<void>;
}

export interface Email {
  to: string;
  /** The business that the e-mail is sent for: shown as the sender's name, and the recipient of replies. */
  onBehalfOf?: { name: string; address: string };
  subject: string;
  text: string;
  html: string;
  attachments?: { filename: string; contentType: string; content: Buffer }[];
}
