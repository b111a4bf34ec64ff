import {useState} from 'react';
import {useController} from 'react-hook-form';
import {
  BottomSheet,
  Button,
  FieldFrame,
  SegmentedControl,
} from '~components/common';
import {TextField, useFormSheet, useSchemaForm} from '~components/form';
import {ROLE_LABELS} from '~domain/members/roles';
import {inviteSchema} from '~domain/schemas/invite';
import {getErrorMessage} from '~errors/getErrorMessage';
import {useAsyncAction} from '~hooks/requests/useAsyncAction';
import {useOfflineReason} from '~hooks/requests/useIsOnline';
import {useOperation} from '~hooks/requests/useOperation';
import {createId} from '~utils/createId';
import {showErrorToast, showToast} from '~utils/toast';
import {ROLE_DESCRIPTIONS} from './roleDescriptions';

const ROLE_OPTIONS = ['crew', 'owner'].map(value => ({
  value,
  label: ROLE_LABELS[value],
}));

/** The sheet opens when it is mounted; unmount it in `onClosed`. */
const InviteFormSheet = ({onClosed}) => {
  const inviteMember = useOperation('inviteMember');
  const offlineReason = useOfflineReason();
  const [requestId] = useState(createId);
  const {
    control,
    formState: {isDirty},
    handleSubmit,
    setError,
  } = useSchemaForm(inviteSchema, {name: '', email: '', role: 'crew'});
  const {sheetProps, closeSheet} = useFormSheet(isDirty);
  const {field: roleField} = useController({control, name: 'role'});

  const submission = useAsyncAction(
    async values => {
      await inviteMember({...values, requestId});
      showToast(`Invite sent to ${values.email}`);
      closeSheet();
    },
    {
      onError: error =>
        error.code === 'member-exists'
          ? setError('email', {message: getErrorMessage(error)})
          : showErrorToast(error),
    },
  );

  return (
    <BottomSheet
      title="Invite to your crew"
      {...sheetProps}
      footer={
        <Button
          label="Send invite"
          isPending={submission.isPending}
          disabledReason={offlineReason}
          onPress={handleSubmit(submission.run)}
        />
      }
      onClosed={onClosed}>
      <TextField
        control={control}
        name="name"
        label="Name"
        type="name"
        autoComplete="off"
      />
      <TextField
        control={control}
        name="email"
        label="Email"
        type="email"
        autoComplete="off"
        hint="They sign in to Crewslip with this address."
      />
      <FieldFrame label="Role" hint={ROLE_DESCRIPTIONS[roleField.value]}>
        <SegmentedControl
          options={ROLE_OPTIONS}
          value={roleField.value}
          onChange={roleField.onChange}
        />
      </FieldFrame>
    </BottomSheet>
  );
};

export default InviteFormSheet;
