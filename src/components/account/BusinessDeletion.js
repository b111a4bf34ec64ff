import Trash from 'lucide-react-native/icons/trash';
import Unlink from 'lucide-react-native/icons/unlink';
import {z} from 'zod/v3';
import ExportCard from '~components/archive/ExportCard';
import {Stack, Text} from '~components/common';
import {TextField, useSchemaForm} from '~components/form';
import {matchesBusinessName} from '~domain/accounts/confirmation';
import {useDeleteAccount} from '~hooks/useDeleteAccount';
import {useRecords} from '~hooks/useRecords';
import DeletionFrame from './DeletionFrame';

function createConfirmationSchema(business) {
  return z.object({
    businessName: z
      .string()
      .refine(
        text => matchesBusinessName(text, business),
        `Type “${business.name}” to confirm`,
      ),
  });
}

const Instruction = ({title, text}) => (
  <Stack gap="xxs">
    <Text role="heading" variant="largeStrong">
      {title}
    </Text>
    <Text color="textSecondary">{text}</Text>
  </Stack>
);

const BusinessDeletion = ({business}) => {
  const hasArchiveItems = useRecords('archiveItems').length > 0;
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
      {hasArchiveItems && (
        <>
          <Instruction
            title="Download your archive first"
            text="You may need your paid invoices for taxes. Save the ZIP now, because its link stops working too."
          />
          <ExportCard />
        </>
      )}
      <Instruction title="Confirm" text={`Type “${business.name}” below.`} />
      <TextField
        control={control}
        name="businessName"
        label="Business name"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={submitForm}
      />
    </DeletionFrame>
  );
};

export default BusinessDeletion;
