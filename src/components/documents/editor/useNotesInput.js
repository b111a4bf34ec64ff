import {useState} from 'react';
import {useDiscardGuard} from '~components/form';
import {quoteSchema} from '~domain/schemas/document';

const notesSchema = quoteSchema.shape.notes;

/**
 * Returns the props of the notes input, which saves each keystroke. Text past a
 * limit stays in the input with its error, and leaving then asks first.
 */
export function useNotesInput({document, saveChanges}) {
  const [typedInput, setTypedInput] = useState(null);
  // The saved notes are trimmed, so the typed text is shown until they change elsewhere.
  const {text, error} =
    typedInput?.savedNotes === document.notes
      ? typedInput
      : {text: document.notes};
  useDiscardGuard(Boolean(error));

  function handleChangeText(typedText) {
    const {data: notes, error: schemaError} = notesSchema.safeParse(typedText);
    const issue =
      schemaError?.issues[0] ??
      (notes === document.notes ? null : saveChanges({notes}));
    setTypedInput({
      text: typedText,
      error: issue?.message,
      savedNotes: issue ? document.notes : notes,
    });
  }

  return {value: text, error, onChangeText: handleChangeText};
}
