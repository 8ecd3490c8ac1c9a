import { useState, type ReactNode } from "react";
import { CategoryChips } from "@/components/staff/CategoryChips";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Layout";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { COMMON } from "@/constants/wording/common";
import { QUEUE } from "@/constants/wording/queue";
import { useStaffCategories } from "@/hooks/use-categories";

interface Props {
  chosen: string[];
  onChoose: (categoryIds: string[]) => void;
}

export function DepartmentChip({ chosen, onChoose }: Props): ReactNode {
  const [choosing, setChoosing] = useState(false);
  const only = useStaffCategories().data?.find(({ id }) => id === chosen.join());
  const label =
    chosen.length === 0 ? QUEUE.allCategories : (only?.name ?? QUEUE.someCategories(chosen.length));
  const close = (): void => setChoosing(false);

  return (
    <>
      <Chip
        icon="filter-list"
        label={label}
        selected={chosen.length > 0}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet
          title={COMMON.categories}
          onClose={close}
          footer={
            <Row wrap>
              <Button grow look="tinted" label={QUEUE.allCategories} onPress={() => onChoose([])} />
              <Button grow label={COMMON.done} onPress={close} />
            </Row>
          }
        >
          <Text color="muted">{QUEUE.departmentHint}</Text>
          <CategoryChips
            selected={chosen}
            onPress={(id) =>
              onChoose(
                chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id],
              )
            }
          />
        </Sheet>
      )}
    </>
  );
}
