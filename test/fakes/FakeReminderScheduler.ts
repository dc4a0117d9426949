export class FakeReminderScheduler {
  scheduled = [];
  delivered = [];
  permissionStatus = 'granted';
  exactAlarmStatus = 'granted';
  permissionRequestCount = 0;
  isSchedulingFailing = false;
  pressListeners = new Set();
  queuedPresses = [];

  constructor(clock) {
    this.clock = clock;
  }

  async scheduleReminder(entryId, fireAt, title, body) {
    if (this.isSchedulingFailing || fireAt <= this.clock.getCurrentTime()) {
      throw new Error(`Cannot schedule entryId "${entryId}" at ${fireAt.toISOString()}`);
    }
    await this.cancelReminder(entryId);
    this.scheduled.push({ id: entryId, entryId, fireAt, title, body });
    return entryId;
  }

  async cancelReminder(notificationId) {
    this.scheduled = this.scheduled.filter(reminder => reminder.id !== notificationId);
  }

  async cancelAllReminders() {
    this.scheduled = [];
    this.delivered = [];
  }

  async getPermissionStatus() {
    return this.permissionStatus;
  }

  async requestPermission() {
    this.permissionRequestCount++;
    return this.permissionStatus;
  }

  async getScheduledIds() {
    return this.scheduled.map(reminder => reminder.id);
  }

  async getExactAlarmStatus() {
    return this.exactAlarmStatus;
  }

  subscribeToPresses(listener) {
    this.pressListeners.add(listener);
    this.queuedPresses.splice(0).forEach(entryId => listener(entryId));
    return () => {
      this.pressListeners.delete(listener);
    };
  }

  /** Advances the clock and delivers the reminders that become due. */
  advanceTime(ms) {
    this.clock.advanceTime(ms);
    const isDue = reminder => reminder.fireAt <= this.clock.getCurrentTime();
    this.delivered.push(...this.scheduled.filter(isDue));
    this.scheduled = this.scheduled.filter(reminder => !isDue(reminder));
  }

  pressNotification(entryId) {
    if (this.pressListeners.size > 0) {
      this.pressListeners.forEach(listener => listener(entryId));
    } else {
      this.queuedPresses.push(entryId);
    }
  }
}
