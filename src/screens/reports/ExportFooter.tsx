import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner, Button} from '../../components';

interface ExportFooterProps {
  errorMessage: string | undefined;
  onExport: () => Promise<void>;
}

export function ExportFooter({
  errorMessage,
  onExport,
}: ExportFooterProps): ReactElement {
  const {t} = useTranslation('reports');
  return (
    <>
      {errorMessage !== undefined && (
        <Banner tone="danger" message={errorMessage} />
      )}
      <Button
        icon="microsoft-excel"
        label={t('export.workbook')}
        onPress={onExport}
      />
    </>
  );
}
