/** A Mailer that appends to `sentMessages`, or rejects while `isFailing`. */
export function createRecordingMailer() {
  const mailer = {
    sentMessages: [],
    isFailing: false,
    async sendMail(message) {
      if (mailer.isFailing) {
        throw new Error('sendMail rejected because isFailing is true');
      }
      mailer.sentMessages.push(message);
    },
  };
  return mailer;
}
