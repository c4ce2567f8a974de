export const shadows = {
  card: '0 2px 8px #1218290D',
  floating: '0 8px 24px #1218292E',
} as const;
