import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';

import { Icon } from '@/components/ui';
import { ClimbMediaTab } from '@/features/media';
import { strings } from '@/strings';
import { fonts, useTheme } from '@/theme';

import { BetasTab } from './BetasTab';
import { NotesTab } from './NotesTab';

const TAB_ICONS = { Betas: 'footsteps', Media: 'film', Notes: 'document-text' } as const;

// The enclosing Screen already keeps its sides clear of the system bars.
const TAB_BAR_INSETS = { left: 0, right: 0 };

const Tabs = createBottomTabNavigator<Record<keyof typeof TAB_ICONS, undefined>>();

export const ClimbTabs = memo(function ClimbTabs(): ReactElement {
  const { colors } = useTheme();
  return (
    <Tabs.Navigator
      backBehavior="none"
      safeAreaInsets={TAB_BAR_INSETS}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        tabBarLabel: strings.climbDetail.tabs[name],
        tabBarHideOnKeyboard: true,
        tabBarActiveTintColor: colors.accentText,
        tabBarInactiveTintColor: colors.mutedText,
        tabBarStyle: { backgroundColor: colors.surface, borderColor: colors.border },
        tabBarLabelStyle: { fontFamily: fonts.semiBold, fontWeight: 'normal', fontSize: 11 },
        tabBarIconStyle: { height: 22 },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
            color={focused ? 'accentText' : 'mutedText'}
          />
        ),
      })}
    >
      <Tabs.Screen name="Betas" component={BetasTab} />
      <Tabs.Screen name="Media" component={ClimbMediaTab} />
      <Tabs.Screen name="Notes" component={NotesTab} />
    </Tabs.Navigator>
  );
});
