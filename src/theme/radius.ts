export const radius = {
  button: 12,
  card: 14,
  input: 14,
  tabBar: 20,
  header: 28,
  sheet: 28,
  pill: 999,
} as const;
