/** The plan is sold only through the phone's app store. */
export const billing = {
  getStatus: async () => ({isAvailable: false, plan: null, purchase: null}),
};
