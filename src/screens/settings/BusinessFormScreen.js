import {useNavigation} from '@react-navigation/native';
import {useFormState} from 'react-hook-form';
import {Button, Screen, ScreenHeader} from '~components/common';
import {useDiscardGuard} from '~components/form';
import {useSubscriptionGuard} from '~context/SubscriptionGuardContext';
import {pickFields} from '~domain/collections';
import {getErrorMessage} from '~errors/getErrorMessage';
import {useAsyncAction} from '~hooks/requests/useAsyncAction';
import {useOperation} from '~hooks/requests/useOperation';
import {useBusiness} from '~hooks/store/useBusiness';
import {useRecordWriter} from '~hooks/store/useRecordWriter';
import {showToast} from '~utils/toast';

/**
 * The frame of a settings screen that edits the business. It saves only the
 * changed fields of `form`, so it keeps another device's edits of the others.
 */
const BusinessFormScreen = ({title, form, disabledReason, children}) => {
  const navigation = useNavigation();
  const business = useBusiness();
  const {updateRecord} = useRecordWriter();
  const setNextInvoiceNumber = useOperation('setNextInvoiceNumber');
  const requireSubscription = useSubscriptionGuard();
  const {dirtyFields, isDirty} = useFormState({control: form.control});
  const allowLeaving = useDiscardGuard(isDirty);

  const saveChanges = useAsyncAction(
    async values => {
      const {nextNumber, ...changes} = pickFields(
        values,
        Object.keys(dirtyFields),
      );
      // Only the server writes the counter, so this is the one step that can fail.
      if (nextNumber !== undefined) {
        await setNextInvoiceNumber({nextNumber});
      }
      if (Object.keys(changes).length > 0) {
        updateRecord('businesses', business.id, changes);
      }
      showToast('Settings saved');
      allowLeaving();
      navigation.goBack();
    },
    {
      onError: error =>
        form.setError(
          'nextNumber',
          {message: getErrorMessage(error)},
          {shouldFocus: true},
        ),
    },
  );

  const submitForm = form.handleSubmit(values =>
    isDirty
      ? requireSubscription(() => saveChanges.run(values))
      : navigation.goBack(),
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          subtitle={business.name}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Button
          label="Save"
          isPending={saveChanges.isPending}
          disabledReason={disabledReason}
          onPress={submitForm}
        />
      }>
      {children}
    </Screen>
  );
};

export default BusinessFormScreen;
