export const MEMBER_ERROR_MESSAGES = {
  'invite-closed': ({status}) =>
    status === 'revoked'
      ? 'This invite was withdrawn.'
      : `This invite was already ${status}.`,
  'last-owner':
    'A business needs at least one owner. Make someone else an owner first.',
  'member-exists': ({name, active}) =>
    active
      ? `${name} is already on your crew.`
      : `${name} is deactivated. Reactivate them from the crew list.`,
};
