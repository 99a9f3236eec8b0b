import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { translateText } from '@/lib/i18n';
import { SPACING } from '@/lib/theme/layout';
import { useColors } from '@/lib/theme/useColors';

const TABS = [
  { routeName: 'index', labelKey: 'navigation.today', icon: 'today' },
  { routeName: 'medicines', labelKey: 'navigation.medicines', icon: 'medkit' },
  { routeName: 'progress', labelKey: 'navigation.progress', icon: 'stats-chart' },
  { routeName: 'vitals', labelKey: 'navigation.vitals', icon: 'pulse' },
  { routeName: 'more', labelKey: 'navigation.more', icon: 'ellipsis-horizontal-circle' },
] as const;

/** React Native maps `tab` to no iOS trait, so VoiceOver would read the tabs as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const colors = useColors();
  const barStyle = {
    backgroundColor: colors.background,
    borderTopColor: colors.divider,
    paddingBottom: insets.bottom,
  };

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {TABS.filter(({ routeName }) => state.routeNames.includes(routeName)).map(
        ({ routeName, labelKey, icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? 'action' : 'textSecondary';
          return (
            <PressableSurface
              key={routeName}
              role={TAB_ROLE}
              aria-selected={isSelected}
              aria-label={translateText(labelKey)}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
              <AppText
                variant="tabLabel"
                weight={isSelected ? 'medium' : 'regular'}
                color={color}
                numberOfLines={1}
              >
                {translateText(labelKey)}
              </AppText>
            </PressableSurface>
          );
        },
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
});
