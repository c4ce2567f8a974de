import type { Tone } from '../../../../src/theme';
import { getInitials } from '../../../../src/utils/text';
import { t } from '../strings';

export function Icon({ path }: { path: string }) {
  return (
    <svg className="icon" viewBox="0 0 24 24" aria-hidden>
      <path d={path} />
    </svg>
  );
}

export function IconTile({
  icon,
  tone = 'primary',
}: {
  icon: string;
  tone?: Tone;
}) {
  return (
    <span className="tile" data-tone={tone}>
      <Icon path={icon} />
    </span>
  );
}

export function Avatar({ name }: { name: string }) {
  return (
    <span className="tile" data-tone="primary" aria-hidden>
      {getInitials(name)}
    </span>
  );
}

export function Brand() {
  return (
    <span className="brand">
      <svg viewBox="18 18 72 72" aria-hidden>
        <use href="/mark.svg#chevrons" />
      </svg>
      {t('common.appName')}
    </span>
  );
}
