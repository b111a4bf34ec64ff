import {describePlan} from '~components/subscription/describePlan';

test.each([
  ['P1M', 'month'],
  ['P3M', '3 months'],
  ['P1Y', 'year'],
])('formats the period %s as %s', (period, expectedText) => {
  expect(describePlan({price: '$29.00', period}).periodText).toBe(expectedText);
});

test('states the price that follows a free trial', () => {
  const plan = {price: '$29.00', period: 'P1M', trialPeriod: 'P1W3D'};

  expect(describePlan(plan).trialText).toBe(
    '1 week 3 days free, then $29.00 every month',
  );
});
