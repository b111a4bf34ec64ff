import {useSchemaForm} from '~components/form';
import {pickFields} from '~domain/collections';

/** Returns a form over those fields of `business` that `schema` declares. */
export function useBusinessForm(schema, business) {
  return useSchemaForm(schema, pickFields(business, Object.keys(schema.shape)));
}
