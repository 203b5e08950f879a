import type { ComponentProps, ReactElement } from "react";

import { Text } from "@/components/Text";
import { PhotoGrid } from "@/modules/attachments/components/PhotoGrid";
import { getAttachmentIds } from "@/modules/attachments/model/photos";

import type { Work } from "../model/work";

interface WorkContentProps extends Omit<ComponentProps<typeof PhotoGrid>, "attachmentIds"> {
  work: Work;
}

export function WorkContent({ work, ...grid }: WorkContentProps): ReactElement {
  return (
    <>
      {work.text ? <Text selectable>{work.text}</Text> : null}
      <PhotoGrid attachmentIds={getAttachmentIds(work.photos)} {...grid} />
    </>
  );
}
