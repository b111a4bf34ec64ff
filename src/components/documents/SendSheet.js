import Send from 'lucide-react-native/icons/send';
import Share2 from 'lucide-react-native/icons/share-2';
import {useState} from 'react';
import {z} from 'zod/v3';
import {
  BottomSheet,
  Button,
  Columns,
  ErrorNotice,
  Notice,
  Text,
} from '~components/common';
import {TextField, useSchemaForm} from '~components/form';
import {DOCUMENT_KINDS} from '~domain/documents/kinds';
import {calculateDocumentTotals} from '~domain/documents/pricing';
import {formatMoney} from '~domain/money/format';
import {emailSchema} from '~domain/schemas/fields';
import {joinDetails} from '~domain/text';
import {useAsyncAction} from '~hooks/requests/useAsyncAction';
import {useOfflineReason} from '~hooks/requests/useIsOnline';
import {useBusiness} from '~hooks/store/useBusiness';
import {useRecordWriter} from '~hooks/store/useRecordWriter';
import {useToday} from '~hooks/store/useTime';
import {showToast} from '~utils/toast';
import {describeDeadline} from './describeDocument';

const recipientSchema = z.object({email: emailSchema});

/**
 * Confirms the recipient, and saves a changed address to the client. `onClosed`
 * receives the outcome: `sent`, `link-requested` or `cancelled`.
 */
const SendSheet = ({kind, document, client, sendEmail, onClosed}) => {
  const business = useBusiness();
  const today = useToday();
  const offlineReason = useOfflineReason();
  const {updateRecord} = useRecordWriter();
  const [outcome, setOutcome] = useState(null);
  const {control, handleSubmit} = useSchemaForm(recipientSchema, {
    email: client.email,
  });

  const {run, isPending, error} = useAsyncAction(
    async ({email}) => {
      if (email !== client.email) {
        updateRecord('clients', client.id, {email});
      }
      const {number} = await sendEmail(email);
      showToast(`${DOCUMENT_KINDS[kind].label} ${number} sent`);
      setOutcome('sent');
    },
    {onError: null},
  );
  const submitForm = handleSubmit(run);

  const {total} = calculateDocumentTotals(document, business);
  const isInvoiceDraft = kind === 'invoice' && document.status === 'draft';

  return (
    <BottomSheet
      title={`Send ${kind}`}
      subtitle={joinDetails(client.name, formatMoney(total, business))}
      isVisible={outcome === null}
      footer={
        <Columns>
          <Button
            variant="outline"
            icon={Share2}
            label="Share link"
            isDisabled={isPending}
            disabledReason={offlineReason}
            onPress={() => setOutcome('link-requested')}
          />
          <Button
            icon={Send}
            label="Send email"
            isPending={isPending}
            disabledReason={offlineReason}
            onPress={submitForm}
          />
        </Columns>
      }
      onClose={() => !isPending && setOutcome('cancelled')}
      onClosed={() => onClosed(outcome)}>
      <ErrorNotice error={error} />
      {isInvoiceDraft && document.dueDate < today && (
        <Notice
          tone="orange"
          message="The due date has passed, so any balance will be overdue right away."
        />
      )}
      <TextField
        control={control}
        name="email"
        type="email"
        label="Send to"
        autoComplete="off"
        hint={
          client.email
            ? 'If you change it, it’s saved to this client.'
            : 'This client has no email yet. Add one here, or share the link by text.'
        }
        onSubmitEditing={submitForm}
      />
      {isInvoiceDraft && (
        <Text variant="caption" color="textSecondary">
          Due {describeDeadline(document.dueDate, {business, today})}.{'\n'}
          Sending gives the invoice its number and locks its amounts.
        </Text>
      )}
    </BottomSheet>
  );
};

export default SendSheet;
