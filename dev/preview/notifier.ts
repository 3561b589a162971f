import type { LocalNotification, Notifier } from '../../core/notifications/notifier';
import { DAY_MS } from '../../core/time';

/** Set this `localStorage` key to `denied` to preview a refused permission. */
export const PERMISSION_KEY = 'preview/notificationPermission';

const TRAY_STYLE = 'position:fixed;z-index:10000;top:8px;left:8px;right:8px;display:grid;gap:6px';
const BANNER_STYLE =
  'padding:12px 16px;border:0;border-radius:18px;background:#2b2f36;color:#fff;font:14px/1.5 system-ui;text-align:left;white-space:pre-line';

/** Draws notifications as banners over the page. A right-click dismisses one. */
export function createBrowserNotifier(): Notifier {
  const tapListeners = new Set<(data: unknown) => void>();
  const tray = document.body.appendChild(document.createElement('div'));
  tray.style.cssText = TRAY_STYLE;
  let reminderTimer: number | undefined;

  function showBanner({ title, body, target }: LocalNotification) {
    const banner = document.createElement('button');
    banner.dataset.testid = 'system-notification';
    banner.style.cssText = BANNER_STYLE;
    banner.textContent = `${title}\n${body}`;
    banner.onclick = () => {
      banner.remove();
      for (const listener of tapListeners) listener(target);
    };
    banner.oncontextmenu = (event) => {
      event.preventDefault();
      banner.remove();
    };
    tray.prepend(banner);
  }

  return {
    hasPermission: async () => localStorage.getItem(PERMISSION_KEY) === 'granted',
    async requestPermission() {
      if (localStorage.getItem(PERMISSION_KEY) === null)
        localStorage.setItem(PERMISSION_KEY, 'granted');
      return this.hasPermission();
    },
    async openSystemSettings() {
      const isAllowed = confirm('System settings: allow notifications from Aaspaas?');
      localStorage.setItem(PERMISSION_KEY, isAllowed ? 'granted' : 'denied');
    },
    setChannelNames: async () => {},
    show: async (notification) => showBanner(notification),
    async scheduleReminder(notification, { hour, minute }) {
      const delayMs = (new Date().setHours(hour, minute, 0, 0) - Date.now() + DAY_MS) % DAY_MS;
      window.clearTimeout(reminderTimer);
      reminderTimer = window.setTimeout(() => showBanner(notification), delayMs);
    },
    cancelReminder: async () => window.clearTimeout(reminderTimer),
    setBackgroundPolling: async () => {},
    async reset() {
      window.clearTimeout(reminderTimer);
      tray.replaceChildren();
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
