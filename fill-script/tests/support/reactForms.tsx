import { useState, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import Select from 'react-select';
import AsyncSelect from 'react-select/async';

type FormState = Record<string, string | string[] | undefined>;
type RenderFields = (
  state: FormState,
  update: (change: FormState) => void,
) => ReactNode;

const CITIES = [
  'Portland, Maine, United States',
  'Portland, OR, USA',
  'Porto, Portugal',
];
const SEARCH_LATENCY_MS = 150;

function buildOptions(labels: string[]) {
  return labels.map(label => ({ label, value: label }));
}

async function searchCities(query: string) {
  await new Promise(resolve => setTimeout(resolve, SEARCH_LATENCY_MS));
  return buildOptions(CITIES.filter(city => city.startsWith(query)));
}

const FORMS: Record<string, RenderFields> = {
  controlled: (state, update) => (
    <>
      {['First name', 'Last name'].map(name => (
        <label key={name}>
          {name}
          <input
            value={state[name] ?? ''}
            onChange={event => update({ [name]: event.target.value })}
          />
        </label>
      ))}
      <label>
        Frozen
        <input value="" onChange={() => {}} />
      </label>
      <fieldset>
        <legend>Can you travel?</legend>
        {['Yes', 'No'].map(answer => (
          <button
            key={answer}
            aria-pressed={state.travel === answer}
            onClick={() => update({ travel: answer })}
          >
            {answer}
          </button>
        ))}
      </fieldset>
    </>
  ),
  selects: (_, update) => (
    <>
      <div>
        <label htmlFor="country">Country</label>
        <Select
          inputId="country"
          required
          menuPortalTarget={document.body}
          options={buildOptions(['Canada', 'United States of America'])}
          onChange={option => update({ country: option?.value })}
        />
      </div>
      <div>
        <label htmlFor="location">Location</label>
        <AsyncSelect
          inputId="location"
          loadOptions={searchCities}
          onChange={option => update({ location: option?.value })}
        />
      </div>
      <div>
        <label htmlFor="tools">Tools</label>
        <Select
          inputId="tools"
          isMulti
          options={buildOptions(['Figma', 'Sketch', 'Blender'])}
          onChange={options =>
            update({ tools: options.map(option => option.value) })
          }
        />
      </div>
    </>
  ),
};

function Form({ renderFields }: { renderFields: RenderFields }) {
  const [state, setState] = useState<FormState>({});
  // Spreading the rendered state loses a write that arrives before the next render.
  const update = (change: FormState) => setState({ ...state, ...change });
  return (
    <form
      data-state={JSON.stringify(state)}
      onSubmit={() => update({ submitted: 'true' })}
    >
      {renderFields(state, update)}
    </form>
  );
}

const root = document.getElementById('root')!;
createRoot(root).render(<Form renderFields={FORMS[root.dataset.form!]} />);
