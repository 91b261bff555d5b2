import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FiguresView } from '../../components/figures/FiguresView';
import { Screen } from '../../components/layout/Screen';
import { DeleteSheet } from '../../components/records/DeleteRecord';
import { Unavailable } from '../../components/records/Unavailable';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { FactList } from '../../components/ui/FactList';
import { IconButton } from '../../components/ui/IconButton';
import { FailureNotice, Notice } from '../../components/ui/Notice';
import { NumberedList } from '../../components/ui/NumberedList';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useDevice } from '../../context/device';
import { useListed } from '../../context/library';
import { useAction } from '../../hooks/useAction';
import { useNavigate } from '../../hooks/useNavigate';
import { sharePdf } from '../../services/export/share';
import { sampleHeading, settingFacts } from '../../services/report/facts';
import { isDamaged } from '../../services/store/records';

const FITS_HEADER = 30;

export function ReportScreen(): ReactElement {
  const report = useListed('report', useLocalSearchParams<{ id: string }>().id);
  const device = useDevice();
  const navigate = useNavigate();
  const { run, busy, failure } = useAction();
  const [deleting, setDeleting] = useState(false);
  if (!report || isDamaged(report)) return <Unavailable kind="report" entry={report} />;
  return (
    <Screen
      title={report.title}
      subtitle="Report · its figures never change"
      tools={<IconButton icon="trash-outline" label="Delete report" onPress={() => setDeleting(true)} />}
      notices={<FailureNotice failure={failure} />}
      actions={
        <Button
          label="Export PDF"
          icon="share-outline"
          size="main"
          disabled={busy}
          onPress={() => run(() => sharePdf(device, report))}
        />
      }
    >
      <FactList
        facts={[
          ...(report.title.length > FITS_HEADER ? [{ label: 'Title', value: report.title }] : []),
          ...settingFacts(report),
        ]}
      />
      {report.steps.length > 0 && (
        <>
          <SectionTitle title="Steps applied" />
          <NumberedList items={report.steps} />
        </>
      )}
      <SectionTitle title="Figures" />
      {report.flaws.length > 0 && <Notice tone="caution" message={report.flaws.join(' ')} />}
      <FiguresView figures={report} mode={report.mode} separator={report.decimalSep} />
      <SectionTitle title="Sample" />
      <AppText kind="note" color="muted">
        {sampleHeading(report)}
      </AppText>
      {report.total > 0 && <NumberedList items={report.sampleValues} />}
      {deleting && (
        <DeleteSheet kind="report" entry={report} onDeleted={navigate.back} onCancel={() => setDeleting(false)} />
      )}
    </Screen>
  );
}
