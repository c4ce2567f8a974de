import { expect, test } from './support/employerPage';
import { renderChoices, renderOptions } from './support/markup';

/** Shows `itemMarkup` for each shift in `popup`; a click stores and displays it. */
const MENU_SCRIPT = `<input type="hidden" name="answer"><script>
  function openMenu(popup, display, itemMarkup, items = ['Early', 'Late']) {
    popup.innerHTML = items.map(item => itemMarkup.replace('%', item)).join('');
    popup.onclick = ({ target }) => {
      document.forms[0].answer.value = target.textContent;
      display[display.matches('input') ? 'value' : 'textContent'] = target.textContent;
      popup.innerHTML = '';
    };
  }
</script>`;
const OPEN_LISTBOX = `openMenu(popup, this, '<li role=option>%</li>')`;

const WIDGETS = {
  'a listbox button': `<label for="a">Shift</label>
    <button id="a" aria-haspopup="listbox" onclick="${OPEN_LISTBOX}">Select One</button>${MENU_SCRIPT}`,
  'a Material UI style select that opens on mousedown': `<label id="a">Shift</label>
    <div id="b" role="combobox" aria-labelledby="a b" onmousedown="${OPEN_LISTBOX}">&#8203;</div>
    <input aria-hidden="true" tabindex="-1">${MENU_SCRIPT}`,
  'a read-only combobox input': `<label for="a">Shift</label>
    <input id="a" role="combobox" readonly onclick="${OPEN_LISTBOX}">${MENU_SCRIPT}`,
  'an Ant Design style select whose visible options have no role': `<label for="a">Shift</label>
    <div onmousedown="openMenu(popup, shown, '<div class=select-item-option>%</div>')">
      <span><input id="a" type="search" role="combobox" aria-controls="b"></span>
      <span id="shown" class="select-selection-item"></span>
    </div>
    <div id="b" role="listbox" style="height:0;overflow:hidden"><div role="option">1</div></div>${MENU_SCRIPT}`,
  'a menu button beside an empty hidden select': `<label for="a">Shift</label>
    <div><button type="button" aria-haspopup="true" onclick="openMenu(popup, this, '<li role=menuitem>%</li>')">Select</button></div>
    <select id="a" hidden></select>${MENU_SCRIPT}`,
  'a Select2 style proxy': `<label for="a">Shift</label>
    <select id="a" name="answer" aria-hidden="true" style="width:1px;height:1px">${renderOptions(['Early', 'Late'])}</select>
    <span class="select2"><span role="combobox">Select...</span></span>`,
  'a Chosen style proxy': `<label for="a">Shift</label>
    <select id="a" name="answer" hidden>${renderOptions(['Early', 'Late'])}</select>
    <div class="chosen-container"><a>Select an option</a><input></div>`,
  'a Choices style wrapper around its select': `<label for="a">Shift</label>
    <div role="combobox" style="height:20px"
      onclick="popup.innerHTML = '<li role=option>Late</li>'; popup.onclick = () => { a.value = 'Late'; popup.innerHTML = '' }">
      <select id="a" name="answer" hidden>${renderOptions(['Early', 'Late'])}</select></div>`,
  'Google Forms style ARIA radios': `<div id="a" role="heading">Shift</div><input type="hidden" name="answer">
    <div role="radiogroup" aria-labelledby="a"
      onclick="event.target.ariaChecked = true; document.forms[0].answer.value = event.target.ariaLabel">
      <label><div role="radio" aria-checked="false" aria-label="Early"></div>Early</label>
      <label><div role="radio" aria-checked="false" aria-label="Late"></div>Late</label>
    </div>`,
  'hidden radios behind styled labels': `<p>Shift</p>
    <input id="a" type="radio" name="answer" value="Early" hidden><label for="a">Early</label>
    <input id="b" type="radio" name="answer" value="Late" hidden><label for="b">Late</label>`,
};

for (const [description, markup] of Object.entries(WIDGETS)) {
  test(`fills ${description}`, async ({ employer }) => {
    await employer.open(
      `<form><div>${markup}</div></form><ul id="popup"></ul>`,
    );

    const statuses = await employer.fill({ Shift: 'Late' });

    expect(statuses).toEqual(['filled']);
    expect(await employer.readPayload()).toEqual({ answer: 'Late' });
    expect(await employer.call('scanForm')).toMatchObject([{ label: 'Shift' }]);
  });
}

test('types a location once and picks from a typeahead without roles', async ({
  employer,
}) => {
  await employer.openForm(`<div>
    <label>Location <input oninput="document.title += value;
      setTimeout(() => openMenu(popup, this, '<div>%</div>', ['Salem, MA, USA', 'Salem, OR, USA']), 100)"></label>
    <div id="popup" class="dropdown-results"></div></div>${MENU_SCRIPT}`);

  await employer.fill({ Location: 'Salem, Oregon, United States' });

  expect(await employer.readPayload()).toEqual({ answer: 'Salem, OR, USA' });
  expect(await employer.page.title()).toBe('Salem');
});

test('a dropdown that ignores the click is rejected', async ({ employer }) => {
  await employer.open(`<form><label for="a">Shift</label>
    <button id="a" aria-haspopup="listbox" onclick="popup.hidden = false">Select</button></form>
    <ul id="popup" hidden><li role="option">Late</li></ul>`);

  expect(await employer.fill({ Shift: 'Late' })).toEqual(['rejected']);
});

test('reopens a dropdown whose options are still fading out', async ({
  employer,
}) => {
  await employer.open(`<form><label for="a">Shift</label>
    <input id="a" role="combobox" readonly aria-expanded="false"
      onclick="popup.hidden = false; ariaExpanded = true" onkeydown="ariaExpanded = false"></form>
    <ul id="popup" hidden onclick="if (a.ariaExpanded === 'true') a.value = 'Late'"><li role="option">Late</li></ul>`);
  await employer.call('loadOptions', await employer.findFieldId('Shift'));

  expect(await employer.fill({ Shift: 'Late' })).toEqual(['filled']);
});

test('scrolls a virtualized list to reach an option', async ({ employer }) => {
  await employer.open(`<form><label for="trigger">Store</label>
    <button id="trigger" aria-haspopup="listbox" onclick="renderRows()">Select</button></form>
    <div id="popup" style="height:100px;overflow:auto" onscroll="renderRows()" onclick="trigger.textContent = event.target.textContent">
      <div id="rows" style="height:1000px;position:relative"></div>
    </div>
    <script>
      function renderRows() {
        const indexes = [0, 1, 2, 3, 4, 5].map(offset => offset + Math.floor(popup.scrollTop / 20));
        rows.innerHTML = indexes
          .map(index => '<div role=option style="position:absolute;top:' + index * 20 + 'px">Store ' + index + '</div>')
          .join('');
      }
    </script>`);

  await employer.fill({ Store: 'Store 31' });

  await expect(employer.page.locator('#trigger')).toHaveText('Store 31');
});

test('ticks each requested checkbox of a group', async ({ employer }) => {
  await employer.openForm(
    renderChoices('checkbox', 'Shifts', ['Early', 'Late', 'Night']),
  );

  await employer.fill({ Shifts: ['Night', 'Early'] });

  expect(Object.values(await employer.call('readValues'))).toEqual([
    { value: ['Early', 'Night'], origin: 'script' },
  ]);
});

test('ticks no checkbox when one requested option is missing', async ({
  employer,
}) => {
  await employer.openForm(
    renderChoices('checkbox', 'Shifts', ['Early', 'Late']),
  );

  const statuses = await employer.fill({ Shifts: ['Early', 'Weekend'] });

  expect(statuses).toEqual(['no_matching_option']);
  expect(await employer.readPayload()).toEqual({});
});
