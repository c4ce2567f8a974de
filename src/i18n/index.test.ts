test('plurals work without Intl.PluralRules, which Hermes lacks', () => {
  delete Intl.PluralRules;
  const { i18n } = require('.');

  const labels = [0, 1, 1200].map(count =>
    i18n.t('jobs.search.count', { count }),
  );

  expect(labels).toEqual(['0 jobs', '1 job', '1,200 jobs']);
});
