import {createCatalogCsv} from '~domain/csv/createCatalogCsv';
import {createClientsCsv} from '~domain/csv/createClientsCsv';
import {createInvoicesCsv} from '~domain/csv/createInvoicesCsv';
import {createPaymentsCsv} from '~domain/csv/createPaymentsCsv';
import {listRevenueEntries} from '~domain/reports/revenue';
import {selectRecords} from '../selectors/records';

/** The thunk returns the CSV text of `table`, with the queued changes. */
export function createTableCsv(table, {business, today}) {
  return (_dispatch, getState) => {
    const records = selectRecords(getState(), table);
    const clients = selectRecords(getState(), 'clients');
    const invoices = selectRecords(getState(), 'invoices');
    const creatorsByTable = {
      catalogItems: () => createCatalogCsv(records, business),
      clients: () => createClientsCsv(clients),
      invoices: () => createInvoicesCsv({invoices, clients, business, today}),
      payments: () =>
        createPaymentsCsv({
          entries: listRevenueEntries(records),
          invoices,
          clients,
          business,
        }),
    };
    return creatorsByTable[table]();
  };
}
