import { useNavigation, useRoute } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Card, Divider } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow, SwitchRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { DATE_FORMATS } from '@/domain/settings';
import { formatDateAs } from '@/hooks/formatter';
import { useItems } from '@/hooks/useItems';
import { useRuntime } from '@/hooks/useRuntime';
import { useFormatter, useSetting, useUpdateSettings } from '@/hooks/useSettings';
import { t } from '@/locales';

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card gap="sm">
      <Text variant="overline" color="primaryText" role="heading">
        {title}
      </Text>
      {children}
    </Card>
  );
}

function DateFormatRow() {
  const dateFormat = useSetting('dateFormat');
  const updateSettings = useUpdateSettings();
  const [isOpen, setIsOpen] = useState(false);
  // The last day of a year cannot be mistaken for another order of day and month.
  const exampleDate = `${useFormatter().getToday().slice(0, 4)}-12-31`;

  return (
    <>
      <ListRow
        icon="calendar-outline"
        title={t('settings.dateFormat')}
        description={formatDateAs(exampleDate, dateFormat)}
        trailing={<Icon name="chevron-right" color="textSecondary" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('settings.dateFormat')}
          options={DATE_FORMATS.map((value) => ({
            value,
            label: formatDateAs(exampleDate, value),
          }))}
          value={dateFormat}
          onChange={(value) => updateSettings({ dateFormat: value })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function SettingsScreen() {
  const navigation = useNavigation();
  const { estimationClient } = useRuntime();
  const { formatDateTime } = useFormatter();
  const items = useItems().data;
  const isEstimationAllowed = useSetting('networkEstimationAllowed');
  const lastExportAt = useSetting('lastExportAt');
  const updateSettings = useUpdateSettings();

  return (
    <Screen
      hasMaxWidth
      isTab={useRoute().name === 'Settings'}
      title={t('settings.title')}
      subtitle={t('settings.subtitle')}
    >
      <ScrollContent hasMaxWidth>
        <Section title={t('settings.recording')}>
          <ListRow
            icon="ruler"
            title={t('items.title')}
            description={items ? t('items.summary', { count: items.length }) : ' '}
            trailing={<Icon name="chevron-right" color="textSecondary" />}
            onPress={() => navigation.navigate('MeasurementItems')}
          />
          <Divider />
          <DateFormatRow />
        </Section>
        <Section title={t('settings.estimation')}>
          <SwitchRow
            icon="barley"
            label={t('settings.allowEstimation')}
            isOn={isEstimationAllowed}
            onChange={(networkEstimationAllowed) => updateSettings({ networkEstimationAllowed })}
          />
          <Notice icon="shield-lock-outline" message={t('settings.privacyNote')} />
          {estimationClient === null && (
            <Notice tone="warning" message={t('estimates.blocker.notConfigured')} />
          )}
        </Section>
        <Section title={t('settings.data')}>
          <ListRow
            icon="tray-arrow-up"
            title={t('settings.lastExport')}
            description={
              lastExportAt === null ? t('settings.neverExported') : formatDateTime(lastExportAt)
            }
          />
          <Notice message={t('settings.backupNote')} />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
