export function createFakeMailer() {
  const emails = [];
  let isAvailable = true;
  return {
    async sendEmail(email) {
      if (!isAvailable) {
        throw new Error('The fake mailer is set to unavailable');
      }
      emails.unshift(email);
    },
    /** Newest first. */
    listEmails: (to) => emails.filter((email) => email.to === to),
    setAvailable(value) {
      isAvailable = value;
    },
  };
}
