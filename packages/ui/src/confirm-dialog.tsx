import type { ReactNode } from "react";
import { Button } from "./button";
import { Sheet } from "./sheet";
import { Text } from "./text";

interface ConfirmDialogProps {
  open: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  busy?: boolean;
  /** Why the confirmed action failed. */
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before something that cannot be undone. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  const { open, title, message, confirmLabel, cancelLabel, busy, error } = props;
  return (
    <Sheet open={open} title={title} closeLabel={cancelLabel} onClose={props.onCancel}>
      <Text muted>{message}</Text>
      {error ? (
        <Text role="alert" color="$danger">
          {error}
        </Text>
      ) : null}
      <Button label={confirmLabel} variant="danger" busy={busy} onPress={props.onConfirm} />
      <Button label={cancelLabel} variant="outline" onPress={props.onCancel} />
    </Sheet>
  );
}
