import moment from 'moment';
import { useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { getErrorMessage } from '../services/api/apiError';
import { showToast } from '../services/toast';
import { accountApi } from '../store/api/accountEndpoints';
import { useAppDispatch } from '../store/hooks';

interface DataExport {
  /** Downloads everything stored about the user, and offers it in the share sheet as one JSON file. */
  exportData: () => Promise<void>;
  isExporting: boolean;
}

export function useDataExport(): DataExport {
  const dispatch = useAppDispatch();
  const { fileSharer } = useServices();
  const [isExporting, setIsExporting] = useState(false);

  async function exportData(): Promise<void> {
    setIsExporting(true);
    try {
      // An untracked request leaves no copy of its response in the store.
      const request = accountApi.endpoints.exportAccount.initiate(undefined, { track: false });
      const data = await dispatch(request).unwrap();
      const fileName = `graddeck-data-${moment().format('YYYY-MM-DD')}.json`;
      await fileSharer.shareJsonFile(fileName, JSON.stringify(data, null, 2));
    } catch (error) {
      showToast(`We couldn’t export your data. ${getErrorMessage(error)}`);
    }
    setIsExporting(false);
  }

  return { exportData, isExporting };
}
