import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import type { ComponentProps } from 'react';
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

type NavigatorProps = ComponentProps<typeof TopTab.Navigator>;
type LayoutProps = Parameters<NonNullable<NavigatorProps['layout']>>[0];

export function JobsScreen() {
  const { t } = useTranslation();
  const searchForm = useSearchForm();

  function renderLayout({ state, navigation, children }: LayoutProps) {
    return (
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
    );
  }

  return (
    <TopTab.Navigator
      tabBar={() => null}
      screenOptions={{ lazy: true }}
      layout={renderLayout}
    >
      <TopTab.Screen name="Search">
        {() => <SearchTab form={searchForm} />}
      </TopTab.Screen>
      <TopTab.Screen name="Matches" component={MatchesTab} />
    </TopTab.Navigator>
  );
}
