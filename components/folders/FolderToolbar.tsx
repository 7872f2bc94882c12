import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column, Row } from '@/components/ui/Stack';
import { spacing } from '@/constants/tokens';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/locales';

import { FieldFilter } from './FieldFilter';

export type FolderView = 'list' | 'timeline';

const VIEW_OPTIONS = [
  { value: 'list', label: t('folders.view.list'), icon: 'format-list-bulleted' } as const,
  { value: 'timeline', label: t('folders.view.timeline'), icon: 'timeline-outline' } as const,
];

interface FolderToolbarProps {
  view: FolderView;
  onChangeView: (view: FolderView) => void;
  onCompare: () => void;
  filter: ComponentProps<typeof FieldFilter>;
}

export function FolderToolbar({ view, onChangeView, onCompare, filter }: FolderToolbarProps) {
  const { isWide, isCompact, isNarrow, pagePadding } = useLayout();
  const pageInset = { paddingHorizontal: pagePadding };
  return (
    <Column gap="sm" style={styles.toolbar}>
      <Row gap={isCompact ? 'sm' : 'lg'} style={[styles.controls, pageInset]}>
        <SegmentedControl
          label={t('folders.view.label')}
          options={VIEW_OPTIONS.map(({ icon, ...option }) =>
            isCompact ? option : { ...option, icon },
          )}
          value={view}
          onChange={onChangeView}
        />
        {isWide && <FieldFilter {...filter} />}
        <Row style={!isWide && styles.shrink}>
          <Chip
            icon="chart-line"
            label={t(isNarrow ? 'comparison.title' : 'folders.compareFields')}
            accessibilityLabel={t('folders.compareFields')}
            onPress={onCompare}
          />
        </Row>
      </Row>
      {!isWide && <FieldFilter {...filter} contentStyle={pageInset} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  controls: { justifyContent: 'space-between' },
  shrink: { flexShrink: 1 },
});
