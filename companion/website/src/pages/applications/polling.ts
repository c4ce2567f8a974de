export const POLLING_OPTIONS = {
  pollingInterval: 5000,
  skipPollingIfUnfocused: true,
};
