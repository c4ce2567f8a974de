import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type { ComponentProps, PropsWithChildren } from 'react';
import type { Tone } from '../../../../src/theme';

export type IconName = keyof typeof glyphs;

export function Icon({ name }: { name: IconName }) {
  return (
    <span
      aria-hidden
      className="icon"
      data-glyph={String.fromCodePoint(glyphs[name])}
    />
  );
}

interface ButtonProps extends ComponentProps<'button'> {
  variant?: 'primary' | 'tinted' | 'text';
  icon?: IconName;
  loading?: boolean;
}

export function Button({
  variant = 'primary',
  icon,
  loading,
  children,
  ...props
}: ButtonProps) {
  return (
    <button
      type="button"
      className={`button button-${variant}`}
      disabled={loading}
      {...props}
    >
      {loading ? <span className="spinner" /> : icon && <Icon name={icon} />}
      {children}
    </button>
  );
}

export function Badge({
  tone,
  icon,
  children,
}: PropsWithChildren<{ tone: Tone; icon?: IconName }>) {
  return (
    <span className={`badge tone-${tone}`}>
      {icon && <Icon name={icon} />}
      {children}
    </span>
  );
}

export function Message({
  icon,
  tone,
  title,
  message,
}: {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}) {
  return (
    <div role="status" className="row row-top">
      <span className={`tile tone-${tone}`}>
        <Icon name={icon} />
      </span>
      <div className="grow">
        <h3>{title}</h3>
        <p className="caption">{message}</p>
      </div>
    </div>
  );
}

export function ErrorAlert({ message }: { message?: string | null }) {
  return message ? (
    <p role="alert" className="alert tone-error">
      {message}
    </p>
  ) : null;
}
