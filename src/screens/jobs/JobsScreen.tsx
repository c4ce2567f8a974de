import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { useTranslation } from 'react-i18next';
import { Screen, SegmentedControl, TabHeader } from '../../components';
import { AiAllowance } from './AiAllowance';
import { MatchesTab } from './MatchesTab';
import { SearchBar } from './SearchBar';
import { SearchTab } from './SearchTab';
import { useSearchForm } from './useSearchForm';

const TAB_NAMES = ['Search', 'Matches'] as const;

const TopTab =
  createMaterialTopTabNavigator<
    Record<(typeof TAB_NAMES)[number], undefined>
  >();

export function JobsScreen() {
  const { t } = useTranslation();
  const searchForm = useSearchForm();
  return (
    <TopTab.Navigator
      tabBar={() => null}
      screenOptions={{ lazy: true }}
      layout={({ state, navigation, children }) => (
        <Screen
          offlineMessage={t('jobs.offline')}
          header={
            <TabHeader title={t('jobs.title')} trailing={<AiAllowance />}>
              <SegmentedControl
                variant="header"
                accessibilityLabel={t('jobs.tabs.label')}
                options={TAB_NAMES.map(name => ({
                  value: name,
                  label: t(`jobs.tabs.${name}`),
                }))}
                value={TAB_NAMES[state.index]}
                onChange={name => navigation.navigate(name)}
              />
              {TAB_NAMES[state.index] === 'Search' && (
                <SearchBar form={searchForm} />
              )}
            </TabHeader>
          }
        >
          {children}
        </Screen>
      )}
    >
      <TopTab.Screen name="Search">
        {() => <SearchTab form={searchForm} />}
      </TopTab.Screen>
      <TopTab.Screen name="Matches" component={MatchesTab} />
    </TopTab.Navigator>
  );
}
