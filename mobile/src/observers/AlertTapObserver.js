import { useEffect } from 'react';
import { useServices } from '../hooks/useServices';
import { loadRecord, saveRecord } from '../services/stored-records';
import { useAlertNavigation } from './useAlertNavigation';

// Android repeats the launching tap when it restores the app from the recent apps list.
const OPENED_ALERT_RECORD = { key: 'trofare.opened-alert', version: 1 };

export function AlertTapObserver() {
  const { notifications, storage } = useServices().device;
  const openAlert = useAlertNavigation();

  useEffect(
    () =>
      notifications.onTap(async (alert) => {
        const { alertId } = alert.data;
        if (alertId === (await loadRecord(storage, OPENED_ALERT_RECORD))) return;

        openAlert(alert);
        await saveRecord(storage, OPENED_ALERT_RECORD, alertId);
      }),
    [notifications, storage, openAlert],
  );

  return null;
}
