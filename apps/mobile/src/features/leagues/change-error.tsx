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
