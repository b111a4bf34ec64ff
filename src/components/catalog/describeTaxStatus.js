/** Returns '' for a business that charges no tax. */
export function describeTaxStatus({taxable}, {taxRatePct}) {
  if (taxRatePct === 0) {
    return '';
  }
  return taxable ? 'Taxable' : 'No tax';
}
