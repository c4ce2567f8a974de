import { useTranslation } from 'react-i18next';
import {
  Divider,
  Icon,
  IconButton,
  Row,
  StackHeader,
  Text,
} from '../../components';
import { parseHost } from '../../fillSession/origins';
import type { WebViewLocation } from '../../services/webView/types';

function SiteIdentity({ url, isLoading }: WebViewLocation) {
  const { t } = useTranslation();
  const host = parseHost(url);
  const isSecure = url.startsWith('https:');
  const lockIcon = isSecure ? 'lock' : 'lock-open-variant-outline';
  return (
    <Row
      gap="xs"
      accessible
      aria-label={
        isLoading
          ? host
          : t(isSecure ? 'apply.secure' : 'apply.notSecure', { host })
      }
    >
      {/* iOS reports an address before the connection to it exists. */}
      <Icon
        name={isLoading ? 'web' : lockIcon}
        size={13}
        color="secondaryText"
      />
      {/* The end of a host name identifies its owner, so a long one loses its start. */}
      <Text
        variant="caption"
        color="secondaryText"
        numberOfLines={1}
        ellipsizeMode="head"
        flex
      >
        {host}
      </Text>
    </Row>
  );
}

interface Props {
  title?: string;
  location: WebViewLocation | null;
  onPreviousPage?: () => void;
  onReload?: () => void;
}

export function ApplyHeader({
  title,
  location,
  onPreviousPage,
  onReload,
}: Props) {
  const { t } = useTranslation();
  return (
    <>
      <StackHeader
        leading="close"
        trailing={
          <Row gap="none">
            {onPreviousPage && (
              <IconButton
                icon="chevron-left"
                accessibilityLabel={t('apply.previousPage')}
                onPress={onPreviousPage}
              />
            )}
            {onReload && (
              <IconButton
                icon="refresh"
                accessibilityLabel={t('apply.reload')}
                onPress={onReload}
              />
            )}
          </Row>
        }
      >
        <Text role="heading" variant="label" numberOfLines={1}>
          {title ?? t('apply.title')}
        </Text>
        {location && <SiteIdentity {...location} />}
      </StackHeader>
      <Divider />
    </>
  );
}
