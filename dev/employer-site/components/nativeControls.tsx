import React, { type ComponentType } from 'react';
import { formatValue } from '../forms/rules';
import type { NativeControl } from '../forms/types';
import {
  type ControlProps,
  FieldGroup,
  FieldMessages,
  formatLabel,
  getInputAttributes,
  LabelledField,
} from './FieldLayout';

function TextControl(props: ControlProps) {
  const { field, value, onChange } = props;
  const isMultiline = field.control === 'textarea';
  const Input = isMultiline ? 'textarea' : 'input';
  return (
    <LabelledField {...props}>
      <Input
        {...getInputAttributes(props)}
        type={isMultiline ? undefined : field.control}
        maxLength={field.maxLength}
        value={formatValue(value)}
        onChange={event => onChange(event.target.value)}
      />
    </LabelledField>
  );
}

function SelectControl(props: ControlProps) {
  return (
    <LabelledField {...props}>
      <select
        {...getInputAttributes(props)}
        value={formatValue(props.value)}
        onChange={event => props.onChange(event.target.value)}
      >
        <option value="">Select…</option>
        {props.field.options?.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </LabelledField>
  );
}

function ChoiceGroup(props: ControlProps) {
  const { field, value, onChange } = props;
  const { options = [] } = field;
  const isRadio = field.control === 'radio';
  const isChecked = (option: string) => [value].flat().includes(option);
  const toggleOption = (toggled: string) =>
    options.filter(option => isChecked(option) !== (option === toggled));
  return (
    <FieldGroup {...props}>
      {options.map(option => (
        <label className="choice" key={option}>
          <input
            type={isRadio ? 'radio' : 'checkbox'}
            name={field.name}
            value={option}
            required={isRadio && field.required}
            checked={isChecked(option)}
            onChange={() => onChange(isRadio ? option : toggleOption(option))}
          />
          {option}
        </label>
      ))}
    </FieldGroup>
  );
}

function CheckboxControl(props: ControlProps) {
  return (
    <div className="field">
      <label className="choice">
        <input
          {...getInputAttributes(props)}
          type="checkbox"
          value="Yes"
          checked={props.value === 'Yes'}
          onChange={event => props.onChange(event.target.checked ? 'Yes' : '')}
        />
        {formatLabel(props.field)}
      </label>
      <FieldMessages {...props} />
    </div>
  );
}

function FileControl(props: ControlProps) {
  return (
    <LabelledField {...props}>
      <input
        {...getInputAttributes(props)}
        type="file"
        accept=".pdf,.doc,.docx"
        onChange={event => props.onChange(event.target.files?.[0] ?? '')}
      />
    </LabelledField>
  );
}

function Honeypot(props: ControlProps) {
  return (
    <div className="offscreen">
      <TextControl {...props} field={{ ...props.field, control: 'text' }} />
    </div>
  );
}

export const NATIVE_CONTROLS: Record<
  NativeControl,
  ComponentType<ControlProps>
> = {
  text: TextControl,
  email: TextControl,
  tel: TextControl,
  url: TextControl,
  textarea: TextControl,
  select: SelectControl,
  radio: ChoiceGroup,
  checkboxes: ChoiceGroup,
  checkbox: CheckboxControl,
  file: FileControl,
  honeypot: Honeypot,
};
