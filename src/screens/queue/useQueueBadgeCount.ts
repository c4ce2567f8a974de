export function useQueueBadgeCount(): number {
  return 0;
}
