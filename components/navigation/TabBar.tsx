import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { GradientFill } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/constants/tokens';
import { useLayout } from '@/hooks/useLayout';
import { createThemedStyles } from '@/hooks/useTheme';
import { t, type TranslationKey } from '@/locales';

import type { TabParamList } from './routes';

const TABS: { name: keyof TabParamList; labelKey: TranslationKey; icon: IconName }[] = [
  { name: 'Folders', labelKey: 'folders.title', icon: 'folder-outline' },
  { name: 'Compare', labelKey: 'comparison.title', icon: 'chart-line' },
  { name: 'Settings', labelKey: 'settings.title', icon: 'cog-outline' },
];

/** Floats over the bottom of the screen, or stands as a rail at the left of a wide or short window. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { hasRail } = useLayout();
  const activeName = state.routes[state.index]?.name;

  return (
    <View
      style={
        hasRail
          ? [styles.railSlot, { paddingLeft: insets.left + spacing.xl }]
          : [styles.barSlot, { bottom: Math.max(insets.bottom, spacing.md) }]
      }
    >
      <View role="tablist" style={[styles.surface, hasRail ? styles.rail : styles.bar]}>
        {TABS.map(({ name, labelKey, icon }) => {
          const isActive = name === activeName;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={t(labelKey)}
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, !hasRail && styles.barTab]}
            >
              <View style={[styles.disc, isActive && styles.activeDisc]}>
                {isActive && <GradientFill borderRadius={radii.full} />}
                <Icon name={icon} color={isActive ? 'onPrimary' : 'textSecondary'} />
              </View>
              <Text
                variant="small"
                color={isActive ? 'primaryText' : 'textSecondary'}
                maxFontSizeMultiplier={1.3}
              >
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  railSlot: { justifyContent: 'center', zIndex: 1 },
  barSlot: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  surface: {
    borderRadius: 34,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 10px 28px ${colors.shadowStrong}`,
  },
  rail: { width: sizes.tabBar, gap: spacing.lg, paddingVertical: spacing.xl },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 440,
    height: sizes.tabBar,
  },
  tab: { alignItems: 'center', gap: 2 },
  barTab: { flex: 1 },
  disc: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  activeDisc: { boxShadow: `0 4px 10px ${colors.shadowStrong}` },
}));
