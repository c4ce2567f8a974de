import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useGetPlanQuery } from '../../api/plan';
import {
  Badge,
  Button,
  Icon,
  ProgressBar,
  Row,
  Text,
  Touchable,
  type IconName,
} from '../../components';
import { groupFields } from '../../fillSession/fields';
import type { FieldState } from '../../fillSession/types';
import { MIN_TOUCH_TARGET, spacing, type ColorName } from '../../theme';

function BadgeButton({
  onPress,
  ...badgeProps
}: ComponentProps<typeof Badge> & { onPress: () => void }) {
  return (
    <Touchable
      aria-label={badgeProps.label}
      onPress={onPress}
      style={styles.badgeButton}
    >
      <Badge {...badgeProps} />
    </Touchable>
  );
}

function Hint({
  icon,
  color,
  message,
  children,
}: PropsWithChildren<{ icon: IconName; color: ColorName; message: string }>) {
  return (
    <Row>
      <Icon name={icon} size={16} color={color} />
      <Text variant="caption" color="secondaryText" flex>
        {message}
      </Text>
      {children}
    </Row>
  );
}

interface Props {
  fields: FieldState[];
  hasCaptcha: boolean;
  onEdit: (fieldId?: string) => void;
  onRevealMissing: () => void;
}

export function FormProgress({
  fields,
  hasCaptcha,
  onEdit,
  onRevealMissing,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: plan } = useGetPlanQuery();
  const { filledFields, missingFields, draftFields } = groupFields(fields);
  const label = t('apply.filled', {
    filled: filledFields.length,
    total: fields.length,
  });
  const lacksDraft = missingFields.some(
    field =>
      field.controlType === 'textarea' || field.fieldKind === 'cover_letter',
  );
  return (
    <>
      <Row wrap justify="space-between" style={styles.summary}>
        <Text variant="label" aria-live="polite">
          {label}
        </Text>
        <Row style={styles.badges}>
          {draftFields.length > 0 && (
            <BadgeButton
              tone="ai"
              icon="creation"
              label={t('apply.drafts', { count: draftFields.length })}
              onPress={() => onEdit(draftFields[0].fieldId)}
            />
          )}
          {missingFields.length > 0 && (
            <BadgeButton
              tone="warning"
              trailingIcon="arrow-down"
              label={t('apply.missing', { count: missingFields.length })}
              onPress={onRevealMissing}
            />
          )}
          {missingFields.length + draftFields.length === 0 && !hasCaptcha && (
            <Badge
              tone="success"
              icon="check"
              label={t('apply.readyToReview')}
            />
          )}
        </Row>
      </Row>
      <ProgressBar
        progress={filledFields.length / fields.length}
        accessibilityLabel={label}
      />
      {hasCaptcha && (
        <Hint
          icon="robot-outline"
          color="warning"
          message={t('apply.captchaHint')}
        />
      )}
      {plan?.hasAiAccess === false && lacksDraft && (
        <Hint icon="creation" color="ai" message={t('apply.cappedHint')}>
          <Button
            variant="text"
            size="small"
            label={t('apply.upgrade')}
            onPress={() => navigation.navigate('Paywall')}
          />
        </Hint>
      )}
      <Button
        variant="tinted"
        size="medium"
        icon="pencil-outline"
        label={t('apply.editAnswer')}
        onPress={onEdit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the empty part of the badges' touch targets.
  summary: {
    minHeight: MIN_TOUCH_TARGET,
    marginVertical: -spacing.sm,
    rowGap: 0,
    alignContent: 'center',
  },
  badges: { gap: 6 },
  badgeButton: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
});
