import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {t} from 'i18next';
import {createTabIcon, TabBar} from '../components/TabBar';
import {ChildSetupGate} from '../screens/families/ChildSetupGate';
import {GoalsScreen} from '../screens/goals/GoalsScreen';
import {MindsetScreen} from '../screens/mindset/MindsetScreen';
import {BadgeCelebration} from '../screens/progress/BadgeCelebration';
import {TodayScreen} from '../screens/today/TodayScreen';

export const AthleteTabs = createBottomTabNavigator({
  tabBar: props => <TabBar {...props} />,
  layout: ({children}) => (
    <ChildSetupGate>
      {children}
      <BadgeCelebration />
    </ChildSetupGate>
  ),
  screenOptions: {headerShown: false},
  screens: {
    Today: {
      screen: TodayScreen,
      options: () => ({title: t('today.tab'), tabBarIcon: createTabIcon('home')}),
    },
    Mindset: {
      screen: MindsetScreen,
      options: () => ({title: t('mindset.tab'), tabBarIcon: createTabIcon('breathing')}),
    },
    Goals: {
      screen: GoalsScreen,
      options: () => ({title: t('goals.tab'), tabBarIcon: createTabIcon('goal')}),
    },
  },
});
