/** Used without i18next, because the website and the extension share the validation schemas. */
export const validation = {
  email: 'Enter an e-mail like name@example.com.',
  passwordRequired: 'Enter your password.',
  passwordTooShort: (length: number) => `Use at least ${length} characters.`,
  tooLong: (length: number) => `Use up to ${length} characters.`,
  firstNameRequired: 'Enter your first name.',
  phone: 'Enter a phone number like +1 415 555 0134.',
  link: 'Enter a web address like example.com/you.',
  skillRequired: 'Enter at least one skill.',
  titleRequired: 'Enter your job title.',
  schoolRequired: 'Enter the name of the school.',
  partialDate: 'Enter a year like 2024.',
  dateOrder: "The end can't be before the start.",
  countryRequired: 'Choose a country.',
  answerRequired: 'Choose Yes or No.',
  resume: 'PDF or DOCX up to 5 MB',
};
