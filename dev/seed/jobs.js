import {randomUUID} from 'node:crypto';
import {calculateDocumentTotals} from '../../functions/domain/documents/pricing.js';
import {BUSINESS} from './business.js';

const definePart = (description, unitPrice, qty = 1) => ({
  description,
  qty,
  unitPrice,
  taxable: true,
});
const defineService = (...values) => ({
  ...definePart(...values),
  taxable: false,
});
const definePlumberLabor = hours =>
  defineService('Plumber labor, per hr', 9500, hours);
const defineElectricianLabor = hours =>
  defineService('Electrician labor, per hr', 11000, hours);

function defineJob(notes, lines) {
  const lineItems = lines.map((line, sort) => ({
    ...line,
    id: randomUUID(),
    sort,
  }));
  return {notes, lineItems, ...calculateDocumentTotals({lineItems}, BUSINESS)};
}

/** The notes, line items and totals of a quote or an invoice. */
export const JOBS = {
  charger: defineJob('Garage wall mount. Includes testing and clean-up.', [
    definePart('EV charger, 48 A', 62000),
    definePart('Copper cable, per ft', 450, 40),
    defineElectricianLabor(5),
  ]),
  drain: defineJob('Roots cleared 35 ft from the clean-out.', [
    defineService('Main drain clearing', 32500),
    defineService('Camera inspection', 21500),
  ]),
  faucet: defineJob('', [
    definePart('Pull-down kitchen faucet', 24900),
    definePart('Braided supply line', 1400, 2),
    definePlumberLabor(1.5),
  ]),
  heater: defineJob('Old water heater removed and recycled.', [
    definePart('Water heater, 50 gal', 115000),
    definePart('Expansion tank', 9000),
    definePart('Shut-off valve', 2000, 2),
    definePlumberLabor(4),
  ]),
  leak: defineJob('Pinhole leak repaired behind the laundry wall.', [
    definePlumberLabor(3),
  ]),
  lighting: defineJob('Work done outside opening hours.', [
    definePart('LED panel, 2 × 4 ft', 8600, 12),
    definePart('Dimmer switch', 4200, 3),
    defineElectricianLabor(9),
    defineService('Repeat customer discount', -10000),
  ]),
  panel: defineJob('Includes the city inspection.', [
    definePart('Breaker panel, 200 A', 128000),
    definePart('Arc-fault breaker', 5800, 8),
    defineService('City permit', 18500),
    defineElectricianLabor(12),
  ]),
  repipe: defineJob('Galvanized supply lines replaced and pressure tested.', [
    definePart('PEX pipe, per ft', 210, 120),
    definePart('Fittings and hangers', 16500),
    definePlumberLabor(10.5),
  ]),
};
