/** Records each mail in `sentMails` and passes one line about it to `log`. */
export function createFakeMailGateway({ log = () => {} } = {}) {
  const sentMails = [];

  return {
    sentMails,

    async sendMail(mail) {
      sentMails.push(mail);
      log(`Mail to ${mail.to}: ${mail.subject}`);
    },

    /** Returns the code in the newest mail to `email`, or undefined. */
    findSignInCode(email) {
      return sentMails.findLast(({ to }) => to === email)?.subject.match(/\d+/)[0];
    },
  };
}
