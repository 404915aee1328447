import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {CardHeader} from '../../components/CardHeader';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SwitchRow} from '../../components/SwitchRow';
import {useShareJsonExport, useShareScoreCsv} from '../../hooks/settings/useExport';
import {useHasFullHistory} from '../../hooks/sync/useSyncStatus';

function JsonExportCard(): ReactElement {
  const {t} = useTranslation();
  const [includesJournal, setIncludesJournal] = useState(false);
  const {mutate: shareFile, data: gaps, isPending, isError} = useShareJsonExport();
  return (
    <Card>
      <CardHeader
        icon="archive"
        title={t('settings.export.json.title')}
        subtitle={t('settings.export.json.format')}
      />
      <AppText tone="secondary">{t('settings.export.json.detail')}</AppText>
      <SwitchRow
        label={t('settings.export.includeJournal')}
        description={t('settings.export.includeJournalDetail')}
        isChecked={includesJournal}
        onChange={setIncludesJournal}
      />
      {gaps && gaps.unreadableEntryCount > 0 && (
        <Banner
          tone="warning"
          message={t('settings.export.unreadable', {count: gaps.unreadableEntryCount})}
        />
      )}
      {gaps?.lacksServerData && (
        <Banner tone="warning" message={t('settings.export.noServerData')} />
      )}
      {isError && <Banner tone="error" message={t('settings.export.failed')} />}
      <Button
        label={t('settings.export.json.action')}
        icon="share"
        isLoading={isPending}
        onPress={() => shareFile({includesJournal})}
      />
    </Card>
  );
}

function CsvExportCard(): ReactElement {
  const {t} = useTranslation();
  const {mutate: shareFile, isPending, isError} = useShareScoreCsv();
  return (
    <Card>
      <CardHeader
        icon="chart"
        iconColor="lime"
        title={t('settings.export.csv.title')}
        subtitle={t('settings.export.csv.format')}
      />
      <AppText tone="secondary">{t('settings.export.csv.detail')}</AppText>
      {isError && <Banner tone="error" message={t('settings.export.failed')} />}
      <Button
        label={t('settings.export.csv.action')}
        icon="share"
        variant="secondary"
        isLoading={isPending}
        onPress={() => shareFile()}
      />
    </Card>
  );
}

export function ExportScreen(): ReactElement {
  const {t} = useTranslation();
  const hasFullHistory = useHasFullHistory();
  return (
    <Screen header={<ScreenHeader title={t('settings.export.title')} />}>
      {!hasFullHistory && <Banner tone="warning" message={t('settings.export.incomplete')} />}
      <JsonExportCard />
      <CsvExportCard />
    </Screen>
  );
}
