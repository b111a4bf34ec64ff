import {useState} from 'react';
import {Button, Screen, ScreenHeader} from '~components/common';
import {useDiscardGuard, useSchemaForm} from '~components/form';
import SignerFields from '~components/signatures/SignerFields';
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
      <SignerFields
        control={control}
        nameField="approvedName"
        nameLabel="Your full name"
        statement={`By signing, I approve this quote${view.terms ? ' and its terms' : ''}.`}
        onDrawingChange={setIsDrawing}
      />
    </Screen>
  );
};

export default SigningStep;
