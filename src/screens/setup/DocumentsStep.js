import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import BusinessLogo from '~components/business/BusinessLogo';
import {describeBilling} from '~components/business/describeBilling';
import TemplateField from '~components/business/TemplateField';
import {Button, ErrorNotice, ListRow, SectionCard} from '~components/common';
import {TextField} from '~components/form';
import {FIRST_DOCUMENT_NUMBER} from '~domain/schemas/business';
import {useAsyncAction} from '~hooks/requests/useAsyncAction';
import {useOfflineReason} from '~hooks/requests/useIsOnline';
import {useOperation} from '~hooks/requests/useOperation';
import SetupStep from './SetupStep';

const DocumentsStep = ({navigation, form, business}) => {
  const {control, handleSubmit} = form;
  const invoicePrefix = useWatch({control, name: 'invoicePrefix'});
  const offlineReason = useOfflineReason();
  const createBusiness = useOperation('createBusiness');
  // The session replaces this screen once the new member record arrives.
  const [isCreated, setIsCreated] = useState(false);

  const finishSetup = useAsyncAction(
    async values => {
      await createBusiness({...business, ...values});
      setIsCreated(true);
    },
    {onError: null},
  );
  const submitForm = handleSubmit(finishSetup.run);

  return (
    <SetupStep
      stepIndex={2}
      subtitle={business.name}
      onBack={navigation.goBack}
      heading="Choose a template"
      description={
        'For your quotes, invoices and receipts.\nYou can change it later in Settings.'
      }
      footer={
        <>
          <ErrorNotice error={finishSetup.error} />
          <Button
            label="Finish setup"
            isPending={finishSetup.isPending || isCreated}
            disabledReason={offlineReason}
            onPress={submitForm}
          />
        </>
      }>
      <TemplateField
        control={control}
        business={{...business, nextNumber: FIRST_DOCUMENT_NUMBER}}
      />
      <TextField
        control={control}
        name="invoicePrefix"
        label="Invoice prefix"
        type="reference"
        hint={`Your first invoice will be ${invoicePrefix.trim()}${FIRST_DOCUMENT_NUMBER}.`}
        onSubmitEditing={submitForm}
      />
      <SectionCard>
        <ListRow
          leading={<BusinessLogo logoUrl={business.logoUrl} />}
          title="Your details"
          subtitle={describeBilling(business)}
          trailing={
            <Button
              variant="link"
              isCompact
              label="Edit"
              onPress={navigation.goBack}
            />
          }
        />
      </SectionCard>
    </SetupStep>
  );
};

export default DocumentsStep;
