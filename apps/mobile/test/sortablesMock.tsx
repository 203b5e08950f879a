import { Fragment, type ReactNode } from "react";

interface GridProps<Item> {
  data: Item[];
  keyExtractor(item: Item): string;
  renderItem(info: { item: Item; index: number }): ReactNode;
}

function Grid<Item>({ data, keyExtractor, renderItem }: GridProps<Item>): ReactNode {
  return data.map((item, index) => (
    <Fragment key={keyExtractor(item)}>{renderItem({ item, index })}</Fragment>
  ));
}

/** Renders the rows without dragging, which needs more of Reanimated than its Jest mock has. */
export default { Grid, Handle: Fragment };
