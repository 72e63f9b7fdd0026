import { Button } from "@football/ui/button";
import { Column } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import type { ReactNode } from "react";
import { useLeagueError } from "./league-words";

export function ChangeError({ error }: { error: unknown }): ReactNode {
  const message = useLeagueError()(error);
  return message ? (
    <Text role="alert" color="$danger">
      {message}
    </Text>
  ) : null;
}

interface SubmitFooterProps {
  label: string;
  busy: boolean;
  error: unknown;
  onPress: () => void;
}

/** A sheet's button, under the reason why its last press failed. */
export function SubmitFooter({ error, ...button }: SubmitFooterProps): ReactNode {
  return (
    <Column flex={1} gap="$sm">
      <ChangeError error={error} />
      <Button {...button} />
    </Column>
  );
}
