export const ROLE_LABELS = {owner: 'Owner', crew: 'Crew'};
