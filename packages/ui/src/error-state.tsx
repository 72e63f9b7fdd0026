import CloudAlert from "lucide-react-native/icons/cloud-alert";
import type { ReactNode } from "react";
import { EmptyState } from "./empty-state";
import { Column } from "./stack";

interface ErrorStateProps {
  title: string;
  hint: string;
  retryLabel: string;
  onRetry: () => void;
}

export function ErrorState({ title, hint, retryLabel, onRetry }: ErrorStateProps): ReactNode {
  const action = { label: retryLabel, onPress: onRetry };
  return (
    <Column role="alert">
      <EmptyState icon={CloudAlert} title={title} hint={hint} action={action} />
    </Column>
  );
}
