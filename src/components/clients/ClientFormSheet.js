import {BottomSheet, Button} from '~components/common';
import {TextField, useFormSheet, useSchemaForm} from '~components/form';
import {pickFields} from '~domain/collections';
import {clientSchema} from '~domain/schemas/client';
import {useUpdateClientContact} from '~hooks/clients/useUpdateClientContact';
import {useRecordWriter} from '~hooks/store/useRecordWriter';

const EMPTY_CLIENT = {
  name: '',
  email: '',
  phone: '',
  address: '',
  archived: false,
};

/**
 * Edits `client`, or adds one. The sheet opens when it is mounted; unmount it in
 * `onClosed`. `onSaved` receives the client's id.
 */
const ClientFormSheet = ({client, initialName = '', onSaved, onClosed}) => {
  const {createRecord, updateRecord} = useRecordWriter();
  const updateClientContact = useUpdateClientContact();
  const {control, formState, handleSubmit} = useSchemaForm(
    clientSchema,
    client
      ? pickFields(client, Object.keys(EMPTY_CLIENT))
      : {...EMPTY_CLIENT, name: initialName},
  );
  const {dirtyFields, isDirty} = formState;
  const {sheetProps, closeSheet} = useFormSheet(isDirty);

  const saveClient = handleSubmit(values => {
    if (client && isDirty) {
      const changes = pickFields(values, Object.keys(dirtyFields));
      updateRecord('clients', client.id, changes);
      updateClientContact({...client, ...changes});
    }
    const clientId = client?.id ?? createRecord('clients', values);
    closeSheet();
    onSaved?.(clientId);
  });

  // Autofill would offer the user's own details, not the client's.
  const fieldProps = {control, autoComplete: 'off'};

  return (
    <BottomSheet
      {...sheetProps}
      title={client ? 'Edit client' : 'New client'}
      subtitle="Only the name is required."
      footer={<Button label="Save client" onPress={saveClient} />}
      onClosed={onClosed}>
      <TextField {...fieldProps} name="name" label="Name" type="name" />
      <TextField {...fieldProps} name="phone" label="Phone" type="phone" />
      <TextField
        {...fieldProps}
        name="email"
        label="Email"
        type="email"
        hint="Quotes, invoices and reminders go here."
      />
      <TextField
        {...fieldProps}
        name="address"
        label="Service address"
        type="address"
      />
    </BottomSheet>
  );
};

export default ClientFormSheet;
