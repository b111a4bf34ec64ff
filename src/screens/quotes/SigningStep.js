import {useState} from 'react';
import {Keyboard} from 'react-native';
import {Button, Screen, ScreenHeader, Text} from '~components/common';
import {TextField, useDiscardGuard, useSchemaForm} from '~components/form';
import SignatureField from '~components/signatures/SignatureField';
import {approvalSignatureSchema} from '~domain/schemas/approval';

const DISCARD_TEXTS = {
  title: 'Leave without approving?',
  message: 'Your name and signature won’t be saved.',
  confirmLabel: 'Leave',
  cancelLabel: 'Keep signing',
};

/** The signature form, below `children`, which a stroke does not render again. */
const SigningStep = ({view, onSign, onClose, children}) => {
  const [isDrawing, setIsDrawing] = useState(false);
  const {control, formState, handleSubmit} = useSchemaForm(
    approvalSignatureSchema,
    {approvedName: '', signature: ''},
  );
  useDiscardGuard(formState.isDirty, DISCARD_TEXTS);

  return (
    <Screen
      isScrollLocked={isDrawing}
      header={
        <ScreenHeader
          title={view.status === 'draft' ? 'Your quote' : view.title}
          subtitle="Read it through, then sign below"
          onClose={onClose}
        />
      }
      footer={
        <Button
          label={`Approve ${view.finalRow.value}`}
          onPress={handleSubmit(onSign)}
        />
      }>
      {children}
      <TextField
        control={control}
        name="approvedName"
        label="Your full name"
        type="name"
        autoComplete="off"
        onSubmitEditing={Keyboard.dismiss}
      />
      <SignatureField
        control={control}
        name="signature"
        onDrawingChange={setIsDrawing}
      />
      <Text color="onMuted">
        {`By signing, I approve this quote${view.terms ? ' and its terms' : ''}.`}
      </Text>
    </Screen>
  );
};

export default SigningStep;
