import {sortByText} from '../search.js';
import {formatBoolean} from './booleans.js';
import {createCsv} from './createCsv.js';

/** The inverse of `parseClientCsv`. */
export function createClientsCsv(clients) {
  return createCsv(
    {
      Name: client => client.name,
      Email: client => client.email,
      Phone: client => client.phone,
      Address: client => client.address,
      Archived: client => formatBoolean(client.archived),
    },
    sortByText(clients, client => client.name),
  );
}
