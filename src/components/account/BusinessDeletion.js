import Trash from 'lucide-react-native/icons/trash';
import Unlink from 'lucide-react-native/icons/unlink';
import {z} from 'zod/v3';
import {Text} from '~components/common';
import {TextField, useSchemaForm} from '~components/form';
import {matchesBusinessName} from '~domain/accounts/confirmation';
import {useDeleteAccount} from '~hooks/members/useDeleteAccount';
import DeletionFrame from './DeletionFrame';
import ExportOffer from './ExportOffer';

function createConfirmationSchema(business) {
  return z.object({
    businessName: z
      .string()
      .refine(
        text => matchesBusinessName(text, business),
        'That doesn’t match the business’s name',
      ),
  });
}

const BusinessDeletion = ({business}) => {
  const {control, handleSubmit} = useSchemaForm(
    createConfirmationSchema(business),
    {businessName: ''},
  );
  const {run, isPending} = useDeleteAccount({
    title: `Delete ${business.name}?`,
    message:
      'Your account and all of the business’s records are deleted. This can’t be undone.',
  });
  const submitForm = handleSubmit(run);

  return (
    <DeletionFrame
      consequences={[
        {
          icon: Trash,
          title: `${business.name} is deleted`,
          subtitle:
            'You’re its only owner. Its clients, quotes, invoices, jobs, chat and archive go with it.',
        },
        {
          icon: Unlink,
          title: 'Crew and clients lose access',
          subtitle: 'Quote and pay links stop working right away.',
        },
      ]}
      action={{
        label: 'Delete account and business',
        isPending,
        onPress: submitForm,
      }}>
      <ExportOffer />
      <TextField
        control={control}
        name="businessName"
        label={`Type “${business.name}” to confirm`}
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={submitForm}
      />
      <Text variant="caption" color="textSecondary">
        A deleted business can’t be restored.
      </Text>
    </DeletionFrame>
  );
};

export default BusinessDeletion;
