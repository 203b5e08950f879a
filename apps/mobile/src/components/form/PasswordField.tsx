import { type ReactElement, useState } from "react";

import { IconButton } from "../IconButton";
import { TextField, type TextFieldProps } from "./TextField";

export function PasswordField(props: TextFieldProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      {...props}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          variant="plain"
          icon={isRevealed ? "eye-off-outline" : "eye-outline"}
          label={isRevealed ? "Hide password" : "Show password"}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
