// A member record moves with its person to their next business, and a phone
// keeps the last version that it pulled. `business.formerMemberNames` identifies
// those stale records and holds their names.

export function listMembers(memberRecords, {formerMemberNames = {}}) {
  return memberRecords
    .filter(member => !formerMemberNames[member.id])
    .sort((first, second) => first.name.localeCompare(second.name));
}

export function getMemberName(memberId, memberRecords, {formerMemberNames}) {
  return (
    formerMemberNames?.[memberId] ??
    memberRecords.find(member => member.id === memberId)?.name ??
    'Former crew member'
  );
}
