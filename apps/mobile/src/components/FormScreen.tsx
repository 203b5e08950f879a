import type { ReactElement } from "react";

import { Button } from "./Button";
import { Callout } from "./Callout";
import { Screen, type ScreenProps } from "./Screen";
import { Column } from "./Stack";

interface FormScreenProps extends Omit<ScreenProps, "scrollable"> {
  submitLabel: string;
  onSubmit: () => void;
  isSubmitting?: boolean;
  /** An error that belongs to no single field. */
  errorMessage?: string | null;
}

export function FormScreen({
  submitLabel,
  onSubmit,
  isSubmitting,
  errorMessage,
  footer,
  children,
  ...screen
}: FormScreenProps): ReactElement {
  return (
    <Screen
      {...screen}
      footer={
        <>
          {errorMessage ? <Callout tone="danger" message={errorMessage} /> : null}
          <Button label={submitLabel} onPress={onSubmit} loading={isSubmitting} />
          {footer}
        </>
      }
    >
      <Column gap="lg">{children}</Column>
    </Screen>
  );
}
