import { useEffect, useState } from "react";
import { AppState } from "react-native";
import type { Permission } from "../../device/notification";
import { readPermission, requestPermission } from "../../device/notifications";
import { permissionAsked } from "../../store/alerts";
import { useAppDispatch, useAppSelector } from "../../store/hooks";

interface PermissionControl {
  permission: Permission | undefined;
  /** Shows the system's prompt, if it still has one to show. */
  ask: () => Promise<void>;
}

/** The permission to notify, read again whenever the app returns, as it does from Settings. */
export function usePermission(): PermissionControl {
  const dispatch = useAppDispatch();
  const asked = useAppSelector((state) => state.alerts.asked);
  const [permission, setPermission] = useState<Permission>();

  useEffect(() => {
    const read = (): void => void readPermission(asked).then(setPermission);
    read();
    const subscription = AppState.addEventListener("change", read);
    return () => subscription.remove();
  }, [asked]);

  async function ask(): Promise<void> {
    if ((await readPermission(asked)) !== "askable") return;
    await requestPermission();
    dispatch(permissionAsked());
    setPermission(await readPermission(true));
  }

  return { permission, ask };
}
