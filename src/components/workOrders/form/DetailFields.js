import {useEffect, useRef} from 'react';
import {useController} from 'react-hook-form';
import ClientPickerField from '~components/clients/ClientPickerField';
import {TextField} from '~components/form';

/** The client, title and address. `client` is the record of the form's `clientId`. */
const DetailFields = ({
  form: {control, getValues, setValue},
  client,
  isClientFixed,
}) => {
  const {field, fieldState} = useController({control, name: 'clientId'});
  const clientAddress = client?.address ?? '';
  const previousAddressRef = useRef(clientAddress);

  // The address follows the client's, unless the user has typed another.
  useEffect(() => {
    const previousAddress = previousAddressRef.current;
    previousAddressRef.current = clientAddress;
    if (
      clientAddress !== previousAddress &&
      ['', previousAddress].includes(getValues('address'))
    ) {
      setValue('address', clientAddress);
    }
  }, [clientAddress, getValues, setValue]);

  return (
    <>
      <ClientPickerField
        ref={field.ref}
        value={field.value}
        error={fieldState.error?.message}
        isDisabled={isClientFixed}
        onChange={field.onChange}
      />
      <TextField control={control} name="title" label="Job title" />
      <TextField
        control={control}
        name="address"
        label="Job address"
        type="address"
        autoComplete="off"
      />
    </>
  );
};

export default DetailFields;
