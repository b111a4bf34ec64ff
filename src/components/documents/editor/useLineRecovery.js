import {useEffect} from 'react';
import {useWatch} from 'react-hook-form';
import {usePersistLineInput} from '~hooks/documents/useLineInput';

/** Persists the unsaved input of a line's `form`, and applies `restoredValues`. */
export function useLineRecovery({
  draft: {document, isRevision, isSaved, saveChanges},
  form: {control, reset},
  lineItemId,
  isDiscount,
  hasUnsavedInput,
  restoredValues,
}) {
  const values = useWatch({control});
  usePersistLineInput({
    documentId: document.id,
    lineItemId,
    isDiscount,
    values: hasUnsavedInput ? values : null,
  });

  useEffect(() => {
    if (restoredValues) {
      reset(restoredValues, {keepDefaultValues: true, keepFieldsRef: true});
    }
  }, [reset, restoredValues]);

  // A new draft can be reopened after a relaunch only if its record exists.
  const needsRecord = hasUnsavedInput && !isSaved && !isRevision;
  useEffect(() => {
    if (needsRecord) {
      saveChanges({});
    }
  }, [needsRecord, saveChanges]);
}
