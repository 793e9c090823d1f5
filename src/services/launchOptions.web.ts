export const launchOptions = {
  syncServer: location.origin,
  storeSimulation: new URLSearchParams(location.search).get('simulate-store') ?? undefined,
};
