import { useNavigation } from '@react-navigation/native';

import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { ESTIMATE_KINDS } from '@/domain/estimates';
import type { CropRecord } from '@/domain/types';
import { useEstimationBlocker } from '@/hooks/useEstimates';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/locales';

import { EstimateSection } from './EstimateSection';

const BLOCKER_ICONS = {
  notConfigured: 'cloud-off-outline',
  switchedOff: 'toggle-switch-off-outline',
  offline: 'wifi-off',
} as const;

export function EstimatePanel({ record }: { record: CropRecord }) {
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const blocker = useEstimationBlocker();
  const settingsAction = {
    label: t('estimates.goToSettings'),
    onPress: () => navigation.navigate('SettingsFromRecord'),
  };

  const notice = blocker && (
    <Notice
      tone={blocker === 'offline' ? 'warning' : 'neutral'}
      icon={BLOCKER_ICONS[blocker]}
      message={t(`estimates.blocker.${blocker}`)}
      action={blocker === 'switchedOff' ? settingsAction : undefined}
    />
  );

  // In one column the reason comes first, since the end of the panel may be out of view.
  return (
    <Column gap="lg">
      {!isWide && notice}
      {ESTIMATE_KINDS.map((kind) => (
        <EstimateSection key={kind} record={record} kind={kind} isBlocked={blocker !== null} />
      ))}
      {isWide && notice}
    </Column>
  );
}
