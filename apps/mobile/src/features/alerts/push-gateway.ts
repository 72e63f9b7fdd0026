import type { Alert, NotificationPrefs } from "@football/domain/api/alerts";
import type { TransferAlert } from "@football/domain/api/rumors";
import type { Language } from "@football/domain/languages";
import type { Permission } from "../../device/notification";

/** How alerts reach this device. A push vendor would be another implementation of this. */
export interface PushGateway {
  /** Resolves to `denied` when the user has refused notifications. */
  register: (deviceId: string, token: string, language: Language) => Promise<Permission>;
  setPrefs: (prefs: NotificationPrefs) => Promise<void>;
  /** Hands over each alert meant for this device, once and in order. Returns how to stop. */
  onReceive: (handler: (alert: Alert | TransferAlert) => Promise<void>) => () => void;
}
