import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useGetPlanQuery } from '../../api/plan';
import {
  Icon,
  MAX_COMPACT_FONT_SCALE,
  Row,
  SearchField,
  Text,
  Touchable,
} from '../../components';
import { createThemedStyles } from '../../context/ThemeContext';
import { useIsOffline } from '../../hooks/connection';
import { MIN_TOUCH_TARGET, radius, spacing } from '../../theme';
import type { SearchForm } from './useSearchForm';

const MAX_SEARCH_LENGTH = 500;
/** In a narrower window, the switch's full label leaves too little room for the search text. */
const MIN_FULL_LABEL_WIDTH = 375;

function AiModeSwitch({ form }: { form: SearchForm }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { data: plan } = useGetPlanQuery();
  const isNarrow = useWindowDimensions().width < MIN_FULL_LABEL_WIDTH;
  const color = form.isAiMode ? 'ai' : 'secondaryText';

  function toggleAiMode() {
    if (!form.isAiMode && plan?.hasAiAccess === false) {
      navigation.navigate('Paywall');
    } else {
      form.submitSearch({ text: form.text, isAiMode: !form.isAiMode });
    }
  }

  return (
    <Touchable
      role="switch"
      aria-label={t('jobs.search.aiMode')}
      aria-checked={form.isAiMode}
      disabled={isOffline}
      onPress={toggleAiMode}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.pill, form.isAiMode && styles.activePill]}>
        <Icon
          name={form.isAiMode ? 'creation' : 'creation-outline'}
          size={14}
          color={color}
        />
        <Text
          variant="caption"
          weight="semibold"
          color={color}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {t(isNarrow ? 'jobs.search.aiModeShort' : 'jobs.search.aiMode')}
        </Text>
      </Row>
    </Touchable>
  );
}

export function SearchBar({ form }: { form: SearchForm }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { text, isAiMode } = form;
  return (
    <SearchField
      label={t('jobs.search.label')}
      placeholder={t(
        isAiMode ? 'jobs.search.aiPlaceholder' : 'jobs.search.placeholder',
      )}
      maxLength={MAX_SEARCH_LENGTH}
      readOnly={isOffline}
      value={text}
      onChangeText={form.setText}
      onSubmitEditing={() => form.submitSearch({ text, isAiMode })}
      onClear={() => form.submitSearch({ text: '', isAiMode })}
      trailing={<AiModeSwitch form={form} />}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  pill: {
    minHeight: 32,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  activePill: { borderColor: colors.aiTint, backgroundColor: colors.aiTint },
}));
