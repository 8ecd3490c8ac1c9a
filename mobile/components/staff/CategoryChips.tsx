import type { ReactNode } from "react";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import { Pending } from "@/components/ui/Pending";
import { COMMON } from "@/constants/wording/common";
import { useStaffCategories } from "@/hooks/use-categories";

interface Props {
  selected: string[];
  onlyActive?: boolean;
  onPress: (categoryId: string) => void;
}

export function CategoryChips({ selected, onlyActive, onPress }: Props): ReactNode {
  const categories = useStaffCategories();
  if (!categories.data) return <Pending query={categories} />;
  return (
    <ChipGroup label={COMMON.categories}>
      {categories.data
        .filter(({ active }) => active || !onlyActive)
        .map(({ id, name, icon }) => (
          <Chip
            key={id}
            label={name}
            icon={icon}
            selected={selected.includes(id)}
            onPress={() => onPress(id)}
          />
        ))}
    </ChipGroup>
  );
}
