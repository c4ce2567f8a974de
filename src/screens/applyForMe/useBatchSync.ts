export function useBatchSync(): void {}
