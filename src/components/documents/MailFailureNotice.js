import {Notice} from '~components/common';

/** Shown while the latest email with the document's link has failed. */
const MailFailureNotice = ({document: {emails = []}, onResend}) => {
  const email = emails.filter(({kind}) => kind === 'document').at(-1);

  return email?.status === 'failed' ? (
    <Notice
      tone="red"
      title="The email didn’t go through"
      message={`Check the address: ${email.to}`}
      action={{label: 'Resend', onPress: onResend}}
    />
  ) : null;
};

export default MailFailureNotice;
