import type { TextInputProps } from "react-native";

/** The email is the account's user name, which lets password managers fill it. */
export const EMAIL_INPUT_PROPS = {
  autoCapitalize: "none",
  autoComplete: "username",
  autoCorrect: false,
  keyboardType: "email-address",
} satisfies TextInputProps;
