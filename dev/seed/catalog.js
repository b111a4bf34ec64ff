import {getCatalogContent} from '../../functions/domain/catalog/content.js';
import {JOBS} from './jobs.js';
import {createOwnerRecord} from './operations.js';

const LINE_ITEMS_BY_DESCRIPTION = new Map(
  Object.values(JOBS)
    .flatMap(job => job.lineItems)
    .map(lineItem => [lineItem.description, lineItem]),
);

export const CATALOG_STEPS = [...LINE_ITEMS_BY_DESCRIPTION.values()].map(
  lineItem => ({
    daysAgo: 219,
    run: context =>
      createOwnerRecord(context, 'catalogItems', getCatalogContent(lineItem)),
  }),
);
