import { Icon } from "@football/ui/icon";
import { Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import Info from "lucide-react-native/icons/info";
import type { ReactNode } from "react";

/** Short warnings at the foot of a card in a list. */
export function CardNotes({ notes }: { notes: string[] }): ReactNode {
  return notes.map((note) => (
    <Row key={note} gap="$xs" alignItems="flex-start">
      <Icon icon={Info} size={15} color="warning" />
      <Text variant="caption" color="$warning" flex={1}>
        {note}
      </Text>
    </Row>
  ));
}
