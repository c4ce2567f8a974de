import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Illustration } from '../../assets/Illustration';
import { Mark } from '../../assets/Mark';
import {
  Button,
  Column,
  FooterBar,
  IconTile,
  Row,
  Screen,
  ScrollContent,
  StatusBarSpacer,
  Text,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { AuthPrompt } from './AuthLayout';

const BENEFITS = [
  { name: 'autofill', icon: 'lightning-bolt', tone: 'primary' },
  { name: 'drafts', icon: 'creation', tone: 'ai' },
  { name: 'control', icon: 'shield-check-outline', tone: 'success' },
] as const;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<StatusBarSpacer />}
      offlineMessage={t('common.offline.required')}
      footer={
        <FooterBar>
          <Button
            label={t('auth.welcome.start')}
            onPress={() => navigation.navigate('SignUp')}
          />
          <AuthPrompt
            question={t('auth.signIn.prompt')}
            actionLabel={t('auth.signIn.submit')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </FooterBar>
      }
    >
      <ScrollContent gap="lg" contentContainerStyle={styles.content}>
        <Row>
          <Mark size={36} />
          <Text variant="heading" weight="bold">
            {t('common.appName')}
          </Text>
        </Row>
        <Column align="center" justify="center" style={styles.illustration}>
          <Illustration name="batch" width={270} />
        </Column>
        <Text role="heading" variant="display">
          {t('auth.tagline')}
        </Text>
        {BENEFITS.map(({ name, icon, tone }) => (
          <Row key={name} gap="md">
            <IconTile icon={icon} tone={tone} size={42} />
            <Column flex>
              <Text variant="label">{t(`auth.welcome.${name}.title`)}</Text>
              <Text variant="caption" color="secondaryText">
                {t(`auth.welcome.${name}.message`)}
              </Text>
            </Column>
          </Row>
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl },
  illustration: { flexGrow: 1 },
});
