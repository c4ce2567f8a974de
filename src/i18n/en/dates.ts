/** Used without i18next, because the website and the extension share the date formats. */
export const dates = {
  justNow: 'just now',
  minutesAgo: (count: number) => `${count} min ago`,
  hoursAgo: (count: number) => `${count}h ago`,
  daysAgo: (count: number) => `${count}d ago`,
  now: 'now',
  from: (date: string) => `from ${date}`,
  until: (date: string) => `until ${date}`,
};
