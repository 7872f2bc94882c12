import sumBy from 'lodash/sumBy';

import { Card, Divider } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ARCHIVE_LIMITS, planArchiveParts } from '@/domain/export/archiveParts';
import type { ExportOptions } from '@/domain/export/recordColumns';
import { describeError } from '@/hooks/errorMessages';
import { usePhotoInventory } from '@/hooks/useFolderExport';
import { useFormatter } from '@/hooks/useSettings';
import { t } from '@/locales';

function ArchiveSize({ folderId }: { folderId: string }) {
  const { formatByteCount } = useFormatter();
  const { data: inventory, error } = usePhotoInventory(folderId);
  if (error) return <Notice tone="error" message={describeError(error)} />;
  if (!inventory) return <Notice icon="timer-sand" message={t('exporting.measuring')} />;

  const parts = planArchiveParts(inventory.photos, 0, ARCHIVE_LIMITS);
  const sizeText = t('exporting.photosSize', {
    photos: t('counts.photos', { count: inventory.photos.length }),
    size: formatByteCount(sumBy(parts, 'byteCount')),
  });
  return (
    <>
      <Notice
        icon="folder-zip-outline"
        message={
          parts.length > 1
            ? `${sizeText} ${t('exporting.parts', { count: parts.length })}`
            : sizeText
        }
      />
      {inventory.missingCount > 0 && (
        <Notice
          tone="warning"
          message={t('exporting.missingPhotos', { count: inventory.missingCount })}
        />
      )}
    </>
  );
}

interface ExportOptionsCardProps {
  folderId: string;
  options: ExportOptions;
  isDisabled: boolean;
  onChange: (changes: Partial<ExportOptions>) => void;
}

export function ExportOptionsCard({
  folderId,
  options,
  isDisabled,
  onChange,
}: ExportOptionsCardProps) {
  return (
    <Card gap="sm">
      <SwitchRow
        icon="eye-off-outline"
        label={t('exporting.inactiveItems')}
        description={t('exporting.inactiveItemsHint')}
        isOn={options.includesInactiveItems}
        isDisabled={isDisabled}
        onChange={(includesInactiveItems) => onChange({ includesInactiveItems })}
      />
      <Divider />
      <SwitchRow
        icon="table-column"
        label={t('exporting.photoColumn')}
        description={t('exporting.photoColumnHint')}
        isOn={options.includesPhotoFileColumn || options.includesPhotos}
        isDisabled={isDisabled || options.includesPhotos}
        onChange={(includesPhotoFileColumn) => onChange({ includesPhotoFileColumn })}
      />
      <Divider />
      <SwitchRow
        icon="image-multiple-outline"
        label={t('exporting.photos')}
        description={t('exporting.photosHint')}
        isOn={options.includesPhotos}
        isDisabled={isDisabled}
        onChange={(includesPhotos) => onChange({ includesPhotos })}
      />
      {options.includesPhotos && <ArchiveSize folderId={folderId} />}
    </Card>
  );
}
