import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Animated, { ZoomIn } from 'react-native-reanimated';
import type { ApplicationDetail } from '../../api/generated';
import {
  Button,
  Card,
  Column,
  Divider,
  Icon,
  JobHeading,
  Row,
  Text,
} from '../../components';
import { createThemedStyles } from '../../context/ThemeContext';
import { radius } from '../../theme';

function SuccessMark() {
  const styles = useStyles();
  return (
    <Animated.View
      aria-hidden
      entering={ZoomIn.duration(250)}
      style={[styles.circle, styles.halo]}
    >
      <Animated.View
        entering={ZoomIn.delay(120).duration(250)}
        style={[styles.circle, styles.disc]}
      >
        <Icon name="check-bold" size={38} color="card" />
      </Animated.View>
    </Animated.View>
  );
}

interface Props {
  application: ApplicationDetail;
  confirmationMessage: string | null;
  onShowPage: () => void;
}

export function SubmittedSummary({
  application,
  confirmationMessage,
  onShowPage,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { id: applicationId, job } = application;
  return (
    <>
      <Column gap="lg" justify="center" style={styles.summary}>
        <SuccessMark />
        <Text role="heading" aria-live="polite" variant="title" align="center">
          {t('apply.submitted.title')}
        </Text>
        <Card tone="inset" gap="md">
          <JobHeading job={job} />
          <Divider />
          <Row align="flex-start">
            <Icon name="check-circle" color="success" />
            <Column flex align="flex-start">
              <Text weight="medium">
                {t(
                  confirmationMessage
                    ? 'apply.submitted.confirmed'
                    : 'apply.submitted.marked',
                )}
              </Text>
              {confirmationMessage !== null && (
                <>
                  <Text
                    variant="caption"
                    color="secondaryText"
                    numberOfLines={3}
                  >
                    {t('apply.submitted.quote', {
                      message: confirmationMessage,
                    })}
                  </Text>
                  <Button
                    variant="text"
                    size="small"
                    label={t('apply.submitted.showPage')}
                    onPress={onShowPage}
                    style={styles.pageLink}
                  />
                </>
              )}
            </Column>
          </Row>
        </Card>
      </Column>
      <Column gap="xs">
        <Button label={t('common.done')} onPress={navigation.goBack} />
        <Button
          variant="text"
          label={t('apply.submitted.receipt')}
          onPress={() =>
            navigation.dispatch(
              StackActions.popTo('Application', { applicationId }),
            )
          }
        />
      </Column>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  summary: { flexGrow: 1 },
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  halo: { width: 104, height: 104, backgroundColor: colors.successTint },
  disc: { width: 72, height: 72, backgroundColor: colors.success },
  // Cancels the empty part of the link's touch target.
  pageLink: { marginBottom: -10 },
}));
