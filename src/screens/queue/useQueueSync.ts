export function useQueueSync(): void {}
