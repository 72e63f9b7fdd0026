import { useTranslation } from "react-i18next";
import { createNames, type Names } from "./names";

/** Competitions, countries, national teams, rounds, groups and positions in the reader's language. */
export function useNames(): Names {
  return createNames(useTranslation("names").t);
}
