import { MAX_SEARCH_LENGTH } from "@football/domain/limits";
import { TextField } from "@football/ui/text-field";
import Search from "lucide-react-native/icons/search";
import type { ReactNode } from "react";

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactNode {
  return (
    <TextField
      label={label}
      labelHidden
      placeholder={label}
      icon={Search}
      value={value}
      maxLength={MAX_SEARCH_LENGTH}
      autoCorrect={false}
      enterKeyHint="search"
      onChangeText={onChange}
    />
  );
}
