import {Notice} from '~components/common';
import {isQuoteApproved} from '~domain/quotes/status';
import {useDuplicateDocument} from '~hooks/documents/useDuplicateDocument';

/** On an approved quote, `pendingRevision` is an edit that the approval excludes. */
const RevisionNotice = ({quote, onContinue}) => {
  const duplicateRevision = useDuplicateDocument(
    'quote',
    quote.pendingRevision,
  );

  return isQuoteApproved(quote) ? (
    <Notice
      tone="orange"
      message="Your later changes were not part of the approval."
      action={{label: 'Copy to a new quote', onPress: duplicateRevision}}
    />
  ) : (
    <Notice
      title="You have an unsent revision"
      message="The client still sees the version below."
      action={{label: 'Continue', onPress: onContinue}}
    />
  );
};

export default RevisionNotice;
