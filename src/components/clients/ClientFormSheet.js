import {useState} from 'react';
import {BottomSheet, Button} from '~components/common';
import {TextField, useConfirmDiscard, useSchemaForm} from '~components/form';
import {pickFields} from '~domain/collections';
import {clientSchema} from '~domain/schemas/client';
import {useRecordWriter} from '~hooks/useRecordWriter';
import {useUpdateClientContact} from '~hooks/useUpdateClientContact';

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
  const confirmDiscard = useConfirmDiscard();
  const [isVisible, setIsVisible] = useState(true);
  const {control, formState, handleSubmit} = useSchemaForm(
    clientSchema,
    client
      ? pickFields(client, Object.keys(EMPTY_CLIENT))
      : {...EMPTY_CLIENT, name: initialName},
  );
  const {dirtyFields, isDirty} = formState;

  const saveClient = handleSubmit(values => {
    if (client && isDirty) {
      updateRecord(
        'clients',
        client.id,
        pickFields(values, Object.keys(dirtyFields)),
      );
      updateClientContact(client.id, values);
    }
    const clientId = client?.id ?? createRecord('clients', values);
    setIsVisible(false);
    onSaved?.(clientId);
  });

  const closeSheet = async () => {
    if (!isDirty || (await confirmDiscard())) {
      setIsVisible(false);
    }
  };

  // Autofill would offer the user's own details, not the client's.
  const fieldProps = {control, autoComplete: 'off'};

  return (
    <BottomSheet
      title={client ? 'Edit client' : 'New client'}
      isVisible={isVisible}
      footer={<Button label="Save client" onPress={saveClient} />}
      onClose={closeSheet}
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
