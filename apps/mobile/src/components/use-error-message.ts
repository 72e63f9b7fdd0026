import { errorStatus, isOutage } from "@football/client/api-error";
import { useTranslation } from "react-i18next";

/** Words for a failed call, for the failures that a screen has nothing more exact to say about. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    if (isOutage(error)) return t("error.unreachable");
    return errorStatus(error) === 429 ? t("error.tooMany") : t("error.unexpected");
  };
}
