import { mdiLoading } from '@mdi/js';
import type { ComponentProps } from 'react';
import { Icon } from './Icon';

export interface ButtonProps extends ComponentProps<'button'> {
  variant?: 'primary' | 'outline' | 'tinted' | 'text' | 'danger' | 'header';
  icon?: string;
  loading?: boolean;
}

/** A loading button ignores clicks but is not disabled, so that it keeps the keyboard focus. */
export function Button({
  variant = 'primary',
  icon,
  loading,
  onClick,
  children,
  ...props
}: ButtonProps) {
  const iconPath = loading ? mdiLoading : icon;
  return (
    <button
      type="button"
      className={`button ${variant}`}
      aria-busy={loading}
      onClick={loading ? undefined : onClick}
      {...props}
    >
      {iconPath && <Icon path={iconPath} />}
      {children}
    </button>
  );
}

interface IconButtonProps {
  icon: string;
  label: string;
  onClick: () => void;
}

export function IconButton({ label, ...props }: IconButtonProps) {
  return (
    <Button
      className="icon-button"
      aria-label={label}
      title={label}
      {...props}
    />
  );
}
