export const ROLE_DESCRIPTIONS = {
  crew: 'Crew see their own jobs and schedule, and never see prices.',
  owner: 'Owners see and change everything, including prices and the crew.',
};
