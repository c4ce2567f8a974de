import {
  useFocusEffect,
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import {
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  FooterBar,
  PageTitle,
  Row,
  Screen,
  ScrollContent,
  StackHeader,
  Text,
} from '../../components';
import { createThemedStyles } from '../../context/ThemeContext';
import { useAppDispatch } from '../../redux/hooks';
import { stepOpened } from '../../redux/slices/onboardingSlice';
import { radius, spacing } from '../../theme';
import { SignOutSheet } from '../settings/SignOutSheet';
import { STEP_NAMES, type OnboardingParamList } from './steps';

export function useStep() {
  const navigation =
    useNavigation<NativeStackNavigationProp<OnboardingParamList>>();
  const { name } = useRoute<RouteProp<OnboardingParamList>>();
  const index = STEP_NAMES.indexOf(name);
  return {
    name,
    index,
    openNextStep: () => navigation.navigate(STEP_NAMES[index + 1]),
    // After a restart the previous step is not on the stack; `popTo` then replaces this one.
    openPreviousStep: () => navigation.popTo(STEP_NAMES[index - 1]),
  };
}

function StepProgress({ index }: { index: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.progress}>
      {STEP_NAMES.map((name, segmentIndex) => (
        <View
          key={name}
          style={[
            styles.segment,
            segmentIndex <= index && styles.reachedSegment,
          ]}
        />
      ))}
      <Text variant="caption" color="secondaryText" style={styles.label}>
        {t('onboarding.progress', {
          number: index + 1,
          total: STEP_NAMES.length,
        })}
      </Text>
    </Row>
  );
}

type Props = PropsWithChildren<{
  title: string;
  message: string;
  /** Replaces the Continue button. */
  actions?: ReactNode;
}>;

export function StepLayout({ title, message, actions, children }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { name, index, openNextStep, openPreviousStep } = useStep();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const isFirstStep = index === 0;

  useFocusEffect(
    useCallback(() => {
      dispatch(stepOpened(name));
    }, [dispatch, name]),
  );

  return (
    <Screen
      header={
        <StackHeader
          leading={isFirstStep ? 'close' : 'back'}
          onBack={
            isFirstStep ? () => setIsConfirmingSignOut(true) : openPreviousStep
          }
        >
          <StepProgress index={index} />
        </StackHeader>
      }
      offlineMessage={t('onboarding.offline')}
      footer={
        <FooterBar>
          {actions ?? (
            <Button label={t('common.continue')} onPress={openNextStep} />
          )}
        </FooterBar>
      }
    >
      <ScrollContent>
        <PageTitle title={title} message={message} />
        {children}
      </ScrollContent>
      <SignOutSheet
        visible={isConfirmingSignOut}
        onCancel={() => setIsConfirmingSignOut(false)}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  progress: { paddingRight: 10 },
  segment: {
    flex: 1,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  reachedSegment: { backgroundColor: colors.primary },
  label: { marginLeft: spacing.sm },
}));
