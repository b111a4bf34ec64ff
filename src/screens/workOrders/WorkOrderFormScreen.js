import {useWatch} from 'react-hook-form';
import {Button, Screen, ScreenHeader} from '~components/common';
import {TextField, useDiscardGuard, useSchemaForm} from '~components/form';
import BookingFields from '~components/workOrders/form/BookingFields';
import ChecklistField from '~components/workOrders/form/ChecklistField';
import DetailFields from '~components/workOrders/form/DetailFields';
import {useInitialValues} from '~components/workOrders/form/useInitialValues';
import {MISSING_CLIENT_MESSAGE} from '~domain/schemas/workOrder';
import {createWorkOrderFormSchema} from '~domain/workOrders/form';
import {useAsyncAction} from '~hooks/requests/useAsyncAction';
import {useOfflineReason} from '~hooks/requests/useIsOnline';
import {useBusiness} from '~hooks/store/useBusiness';
import {useRecord} from '~hooks/store/useRecords';
import {useSaveWorkOrder} from '~hooks/workOrders/useSaveWorkOrder';

/**
 * Edits `workOrderId`, or converts `quoteId`. A new work order starts with the
 * optional `clientId`, `start` and `assigneeIds`.
 */
const WorkOrderFormScreen = ({navigation, route: {params = {}}}) => {
  const {workOrderId, quoteId} = params;
  const {timeZone} = useBusiness();
  const offlineReason = useOfflineReason();
  const workOrder = useRecord('workOrders', workOrderId);
  const saveWorkOrder = useSaveWorkOrder({workOrder, quoteId});
  const initialValues = useInitialValues(workOrder, params);
  const form = useSchemaForm(
    createWorkOrderFormSchema(timeZone),
    initialValues,
  );
  const {control, formState, handleSubmit, setError} = form;
  const clientId = useWatch({control, name: 'clientId'});
  const client = useRecord('clients', clientId);
  const allowLeaving = useDiscardGuard(formState.isDirty);

  const {run: submitForm, isPending} = useAsyncAction(async values => {
    // Another device can delete the chosen client.
    if (!client) {
      setError(
        'clientId',
        {message: MISSING_CLIENT_MESSAGE},
        {shouldFocus: true},
      );
      return;
    }
    const savedId = await saveWorkOrder({values, initialValues, client});
    allowLeaving();
    if (workOrder) {
      navigation.goBack();
    } else {
      navigation.replace('WorkOrder', {workOrderId: savedId});
    }
  });

  return (
    <Screen
      header={
        <ScreenHeader
          title={workOrder ? 'Edit work order' : 'New work order'}
          subtitle={quoteId && 'Crew see the tasks, never the prices'}
          onClose={navigation.goBack}
        />
      }
      footer={
        <Button
          label="Save work order"
          isPending={isPending}
          disabledReason={quoteId && offlineReason}
          onPress={handleSubmit(submitForm)}
        />
      }>
      <DetailFields
        form={form}
        client={client}
        isClientFixed={Boolean(quoteId ?? workOrder?.quoteId)}
      />
      <BookingFields form={form} workOrderId={workOrderId} />
      <ChecklistField control={control} />
      {!workOrder && (
        <TextField
          multiline
          control={control}
          name="note"
          label="Note for the crew"
          placeholder="Parking, gate code, pets"
        />
      )}
    </Screen>
  );
};

export default WorkOrderFormScreen;
