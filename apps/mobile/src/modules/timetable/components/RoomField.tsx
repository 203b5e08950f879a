import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Room } from "@/api/schema";
import { Chip } from "@/components/Chip";
import { TextField, type TextFieldProps } from "@/components/form/TextField";
import { Column, Row } from "@/components/Stack";

const MAX_SUGGESTION_COUNT = 4;

interface RoomFieldProps extends Omit<TextFieldProps, "label"> {
  rooms: readonly Room[] | undefined;
}

/** A text field that suggests the rooms in use, since a misspelt room escapes the overlap rule. */
export function RoomField({ rooms = [], ...field }: RoomFieldProps): ReactElement {
  const search = (field.value ?? "").trim().toLowerCase();
  const suggestions = rooms
    .filter(({ name }) => name.toLowerCase().includes(search) && name.toLowerCase() !== search)
    .slice(0, MAX_SUGGESTION_COUNT);
  return (
    <Column gap="xxs">
      <TextField {...field} label="Room" autoCorrect={false} returnKeyType="done" />
      {suggestions.length > 0 && (
        <Row wrap style={styles.suggestions}>
          {suggestions.map(({ name }) => (
            <Chip
              key={name}
              label={name}
              accessibilityLabel={`Use room ${name}`}
              onPress={() => field.onChange(name)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ suggestions: { rowGap: 0 } });
