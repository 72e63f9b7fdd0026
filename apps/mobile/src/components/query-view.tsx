import { errorStatus } from "@football/client/api-error";
import { EmptyState } from "@football/ui/empty-state";
import { ErrorState } from "@football/ui/error-state";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Loading } from "./loading";
import { useErrorMessage } from "./use-error-message";

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** A query's data, even if old. Without any, a skeleton and then an error with a retry. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  const errorMessage = useErrorMessage();
  const { data, error, refetch } = query;

  if (errorStatus(error) === 404) {
    return <EmptyState icon={SearchX} title={t("notFound.title")} hint={t("notFound.hint")} />;
  }
  if (data !== undefined) return children(data);
  if (error) {
    return (
      <ErrorState
        title={t("error.title")}
        hint={errorMessage(error)}
        retryLabel={t("retry")}
        onRetry={() => void refetch()}
      />
    );
  }
  return <Loading skeleton={skeleton} />;
}
