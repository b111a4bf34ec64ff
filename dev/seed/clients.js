import {randomUUID} from 'node:crypto';
import {createOwnerRecord} from './operations.js';

function defineClient({street, ...fields}) {
  return {
    ...fields,
    id: randomUUID(),
    address: `${street}, Millbrook, TX`,
    archived: false,
  };
}

export const CLIENTS = {
  ada: defineClient({
    name: 'Ada Novak',
    email: 'ada.novak@example.com',
    phone: '(512) 555-0111',
    street: '9 Quarry Court',
  }),
  ben: defineClient({
    name: 'Ben Okafor',
    email: 'ben.okafor@example.com',
    phone: '(512) 555-0118',
    street: '215 Pecan Street',
  }),
  grace: defineClient({
    name: 'Grace Lin',
    email: 'grace.lin@example.com',
    phone: '(512) 555-0125',
    street: '31 Alder Way',
  }),
  helen: defineClient({
    name: 'Helen Marsh',
    email: 'helen.marsh@example.com',
    phone: '(512) 555-0132',
    street: '72 Birch Hollow',
  }),
  juniper: defineClient({
    name: 'Juniper Cafe',
    email: 'juniper.cafe@example.com',
    phone: '(512) 555-0139',
    street: '104 Main Street',
  }),
  nora: defineClient({
    name: 'Nora Castillo',
    email: 'nora.castillo@example.com',
    phone: '(512) 555-0146',
    street: '560 Mesa Drive',
  }),
  oakline: defineClient({
    name: 'Oakline Apartments',
    email: 'oakline.accounts@example.com',
    phone: '(512) 555-0153',
    street: '1200 Oakline Boulevard',
  }),
  owen: defineClient({
    name: 'Owen Pratt',
    email: 'owen.pratt@example.com',
    phone: '(512) 555-0160',
    street: '18 Cedar Bend',
  }),
  priya: defineClient({
    name: 'Priya Raman',
    email: 'priya.raman@example.com',
    phone: '(512) 555-0167',
    street: '843 Lantana Trail',
  }),
  ridgeway: defineClient({
    name: 'Ridgeway Dental',
    email: 'ridgeway.dental@example.com',
    phone: '(512) 555-0174',
    street: '77 Ridgeway Plaza, Suite 4',
  }),
  sam: defineClient({
    name: 'Sam Whitaker',
    email: 'sam.whitaker@example.com',
    phone: '(512) 555-0181',
    street: '402 Heron Road',
  }),
  walter: defineClient({
    name: 'Walter Dietz',
    email: '',
    phone: '(512) 555-0188',
    street: '6 Old Mill Road',
  }),
};

export const CLIENT_STEPS = Object.values(CLIENTS).map(client => ({
  daysAgo: 219,
  run: context => createOwnerRecord(context, 'clients', client),
}));
