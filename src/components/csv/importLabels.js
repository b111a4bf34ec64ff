import {describeTaxStatus} from '~components/catalog/describeTaxStatus';
import {formatMoney} from '~domain/money/format';
import {joinDetails} from '~domain/text';

/** By table. `describeContent` returns the ListRow props of a parsed row. */
export const IMPORT_LABELS = {
  catalogItems: {
    title: 'Import price book',
    noun: 'item',
    heading: 'Bring your prices with you',
    sources: 'Jobber, QuickBooks, Xero or a spreadsheet',
    duplicateReason: 'Already in your price book',
    exampleRows: [
      ['Description', 'Unit price', 'Taxable'],
      ['Service call', '85', 'No'],
      ['Ball valve', '20', 'Yes'],
    ],
    columnHint: 'Taxable is optional. Without it, every item is taxable.',
    describeContent: (item, business) => ({
      title: item.description,
      subtitle: describeTaxStatus(item, business),
      value: formatMoney(item.unitPrice, business),
    }),
  },
  clients: {
    title: 'Import clients',
    noun: 'client',
    heading: 'Bring your clients with you',
    sources:
      'Jobber, Housecall Pro, QuickBooks, Xero, Google Contacts, Outlook or a spreadsheet',
    duplicateReason: 'Already one of your clients',
    exampleRows: [
      ['Name', 'Phone', 'Address'],
      ['Jo Park', '555-0142', '18 Oak St'],
      ['Lee Diaz', '555-0177', '4 Mill Rd'],
    ],
    columnHint: 'Only Name is required. You can add Email too.',
    describeContent: ({name, email, phone, address, archived}) => ({
      title: name,
      subtitle: joinDetails(archived && 'Archived', phone, email, address),
    }),
  },
};
