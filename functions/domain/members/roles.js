export const ROLE_LABELS = {owner: 'Owner', crew: 'Crew'};

export function isLastOwner(member, activeMembers) {
  return activeMembers.every(
    ({id, role}) => role !== 'owner' || id === member.id,
  );
}
