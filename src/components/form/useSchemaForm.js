import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';

/**
 * Returns a react-hook-form form that validates with a zod `schema`. Pass its
 * `control` to each field. A failed submit scrolls to the first invalid one.
 */
export function useSchemaForm(schema, defaultValues) {
  return useForm({resolver: zodResolver(schema), defaultValues});
}
