export function renderInput(label: string, attributes = '') {
  return `<p><label>${label} <input ${attributes}></label></p>`;
}

export function renderInputs(...labels: string[]) {
  return labels.map(label => renderInput(label)).join('');
}

export function renderOptions(options: string[]) {
  const items = options.map(
    option => `<option>${option.replaceAll('<', '&lt;')}</option>`,
  );
  return `<option value="">Select...</option>${items.join('')}`;
}

export function renderSelect(
  label: string,
  options: string[],
  attributes = 'name="answer"',
) {
  return `<p><label>${label} <select ${attributes}>${renderOptions(options)}</select></label></p>`;
}

export function renderChoices(
  type: 'radio' | 'checkbox',
  legend: string,
  options: string[],
) {
  const items = options.map(
    option =>
      `<label><input type="${type}" name="answer" value="${option}"> ${option}</label>`,
  );
  return `<fieldset><legend>${legend}</legend>${items.join('')}</fieldset>`;
}

export const CONTACT_FIELDS =
  renderInput('Full name', 'name="name"') +
  renderInput('Email', 'name="email"');
