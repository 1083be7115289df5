import type { Haptics } from '../../src/services/haptics';
import type { Reminder, ReminderKind, ReminderScheduler } from '../../src/services/reminderScheduler';

/** What a phone would have played or scheduled, for Playwright and the browser's console. */
export interface DeviceLog {
  haptics: ('selection' | 'impact' | 'success')[];
  reminders: Partial<Record<ReminderKind, Reminder[]>>;
}

declare global {
  var deviceLog: DeviceLog;
}

const deviceLog: DeviceLog = { haptics: [], reminders: {} };
globalThis.deviceLog = deviceLog;

export const browserHaptics: Haptics = {
  playSelection: () => void deviceLog.haptics.push('selection'),
  playImpact: () => void deviceLog.haptics.push('impact'),
  playSuccess: () => void deviceLog.haptics.push('success'),
};

export const browserReminderScheduler: ReminderScheduler = {
  async replaceReminders(kind, reminders) {
    deviceLog.reminders[kind] = reminders;
  },
  async cancelAllReminders() {
    deviceLog.reminders = {};
  },
};
