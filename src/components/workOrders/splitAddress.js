export function splitAddress(address) {
  const [street, ...otherParts] = address.split(/\s*[,\n]\s*/);
  return {street, locality: otherParts.join(', ')};
}
