import { type ReactElement, useState } from 'react';

import { getErrorMessage } from '../../services/api/apiError';
import type { JobSummary, ReportReason } from '../../services/api/types';
import { showToast } from '../../services/toast';
import { useReportJobMutation } from '../../store/api/jobEndpoints';
import { BottomSheet, Button, FieldError, IconButton, RadioCardGroup, type RadioOption } from '../ui';
import { JobMenuOptions } from './JobMenuOptions';

const REPORT_REASONS: RadioOption<ReportReason>[] = [
  { value: 'closed', label: 'It’s closed', description: 'It no longer takes applications.' },
  { value: 'scam', label: 'It looks like a scam', description: 'It asks for money or seems fake.' },
  { value: 'not_entry_level', label: 'It isn’t entry level', description: 'It needs years of experience.' },
];

/** The "More options" button and its sheet, whose second step reports the job. */
export function JobMenu({ job }: { job: JobSummary }): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  const [isReporting, setIsReporting] = useState(false);
  const [reason, setReason] = useState<ReportReason>();
  const [reportJob, report] = useReportJobMutation();

  function openMenu(): void {
    report.reset();
    setIsReporting(false);
    setIsVisible(true);
  }

  function closeMenu(): void {
    setIsVisible(false);
  }

  async function sendReport(): Promise<void> {
    if (reason === undefined) return;
    const { error } = await reportJob({ jobId: job.id, reason });
    if (error) return;
    closeMenu();
    showToast('Report sent. Thanks for telling us.');
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More options" onPress={openMenu} />
      <BottomSheet
        title={isReporting ? 'What’s wrong with it?' : 'More options'}
        isVisible={isVisible}
        actions={
          isReporting && (
            <>
              {report.isError && <FieldError message={getErrorMessage(report.error)} />}
              <Button
                label="Send report"
                disabled={reason === undefined}
                isSubmitting={report.isLoading}
                onPress={sendReport}
              />
            </>
          )
        }
        onClose={closeMenu}
      >
        {isReporting ? (
          <RadioCardGroup label="Reason" options={REPORT_REASONS} value={reason} onChange={setReason} />
        ) : (
          <JobMenuOptions job={job} onReport={() => setIsReporting(true)} onClose={closeMenu} />
        )}
      </BottomSheet>
    </>
  );
}
