import {useRef, useState} from 'react';
import {BottomSheet, PickerInput} from '~components/common';
import {useRecord} from '~hooks/store/useRecords';
import ClientFormSheet from './ClientFormSheet';
import ClientOptionList from './ClientOptionList';

/** `value` is a client id or null. The user can add a client from the picker. */
const ClientPickerField = ({value, onChange, ...inputProps}) => {
  const client = useRecord('clients', value);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [newClientName, setNewClientName] = useState(null);
  const requestedNameRef = useRef(null);

  const selectClient = clientId => {
    onChange(clientId);
    setIsPickerOpen(false);
  };

  const requestNewClient = name => {
    requestedNameRef.current = name;
    setIsPickerOpen(false);
  };

  const openRequestedForm = () => {
    setNewClientName(requestedNameRef.current);
    requestedNameRef.current = null;
  };

  return (
    <>
      <PickerInput
        label="Client"
        text={client?.name}
        onPress={() => setIsPickerOpen(true)}
        {...inputProps}
      />
      <BottomSheet
        title="Choose a client"
        isVisible={isPickerOpen}
        isScrollable={false}
        onClose={() => setIsPickerOpen(false)}
        onClosed={openRequestedForm}>
        <ClientOptionList
          selectedId={value}
          onSelect={selectClient}
          onAdd={requestNewClient}
        />
      </BottomSheet>
      {newClientName !== null && (
        <ClientFormSheet
          initialName={newClientName}
          onSaved={onChange}
          onClosed={() => setNewClientName(null)}
        />
      )}
    </>
  );
};

export default ClientPickerField;
