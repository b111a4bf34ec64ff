import {useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {DateField} from '~components/form';
import {useBusiness} from '~hooks/store/useBusiness';

const DEADLINE_FIELDS = {
  quote: {name: 'validUntil', label: 'Valid until'},
  invoice: {name: 'dueDate', label: 'Due date'},
};

/** Saves the date as soon as it is picked. */
const DeadlineField = ({kind, draft: {document, saveChanges}, ...props}) => {
  const {name, label} = DEADLINE_FIELDS[kind];
  const {locale} = useBusiness();
  const {control, watch} = useForm({values: {[name]: document[name]}});

  useEffect(
    () =>
      watch((values, {type}) => type === 'change' && saveChanges(values))
        .unsubscribe,
    [saveChanges, watch],
  );

  return (
    <DateField
      control={control}
      name={name}
      label={label}
      locale={locale}
      {...props}
    />
  );
};

export default DeadlineField;
