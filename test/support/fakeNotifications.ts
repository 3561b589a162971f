/** A `PushGateway` that records its calls, and rejects them while `failure` is set. */
export class FakePushGateway {
  registrations = [];
  sends = [];
  failure = null;

  async register(token, { city, state }) {
    if (this.failure) throw this.failure;
    this.registrations.push({ token, city, state });
  }

  async send({ city, state }, payload) {
    if (this.failure) throw this.failure;
    this.sends.push({ topic: { city, state }, payload });
  }
}

/** A `Notifier` whose state a test reads and sets. */
export class FakeNotifier {
  isPermitted = false;
  grantsPermission = true;
  isPollingInBackground = false;
  shownNotifications = [];
  reminder = null;
  tapListener = null;
  /** The data of the notification that launched the app. */
  launchTarget = null;

  openSystemSettings = jest.fn(async () => {});
  setChannelNames = jest.fn(async () => {});
  hasPermission = async () => this.isPermitted;
  requestPermission = async () => (this.isPermitted = this.grantsPermission);
  show = async (notification) => void this.shownNotifications.push(notification);
  scheduleReminder = async (notification, time) => void (this.reminder = { notification, time });
  cancelReminder = async () => void (this.reminder = null);
  setBackgroundPolling = async (isEnabled) => void (this.isPollingInBackground = isEnabled);

  reset = async () => {
    this.reminder = null;
    this.isPollingInBackground = false;
    this.shownNotifications = [];
  };

  subscribeToTaps = (listener) => {
    this.tapListener = listener;
    if (this.launchTarget) listener(this.launchTarget);
    return () => void (this.tapListener = null);
  };
}
