import {createTestRecord} from './server';

export function createTestCatalogItem(context, business, overrides = {}) {
  return createTestRecord(context, 'catalogItems', {
    businessId: business.id,
    ownerId: business.ownerId,
    description: 'Service call',
    unitPrice: 8500,
    taxable: false,
    ...overrides,
  });
}
