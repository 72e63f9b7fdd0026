import { SkeletonRows } from "@football/ui/skeleton";
import { Column } from "@football/ui/stack";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

export function Loading({ skeleton }: { skeleton?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column role="progressbar" aria-label={t("loading")} flexShrink={1} overflow="hidden">
      {skeleton ?? <SkeletonRows />}
    </Column>
  );
}
