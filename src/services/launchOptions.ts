/** What differs between a phone build, set up when it is built, and the web app, set up by its address. */
export const launchOptions: { syncServer: string | undefined; storeSimulation: string | undefined } = {
  syncServer: process.env.EXPO_PUBLIC_SYNC_SERVER,
  storeSimulation: process.env.EXPO_PUBLIC_SIMULATE_STORE,
};
