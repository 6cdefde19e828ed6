import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/Row';
import { useExport } from '@/features/stories';

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const { start, progress } = useExport();
  return (
    <Row
      icon="download-outline"
      label={t('stories.export.action')}
      detail={progress ?? t('stories.export.about')}
      onPress={() => void start()}
      testID="export"
    />
  );
}
