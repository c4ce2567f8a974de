import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Mark } from '../../assets/Mark';
import {
  Button,
  Column,
  FooterBar,
  HeroScreen,
  IconTile,
  Row,
  Text,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { AuthPrompt } from './AuthLayout';
import { WelcomeHero } from './WelcomeHero';

const BENEFITS = [
  { name: 'autofill', icon: 'lightning-bolt', tone: 'primary' },
  { name: 'drafts', icon: 'creation', tone: 'ai' },
  { name: 'control', icon: 'shield-check-outline', tone: 'success' },
] as const;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  return (
    <HeroScreen
      titleBar={
        <>
          <Mark size={36} background="headerHighlight" />
          <Text variant="title" color="onPrimary">
            {t('common.appName')}
          </Text>
        </>
      }
      hero={<WelcomeHero />}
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
      <Text role="heading" variant="display" style={styles.tagline}>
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
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  tagline: { marginTop: spacing.md, marginBottom: spacing.xs },
});
