import { CATEGORY_ICONS, newCategorySchema, TEXT_LIMITS, type Category } from "@townmend/core";
import { useState, type ReactNode } from "react";
import { FailureBanner } from "@/components/ui/Banner";
import { Button, IconButton } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/Card";
import { ChipGroup, toggleState } from "@/components/ui/Chip";
import { Field } from "@/components/ui/Field";
import { SwitchRow } from "@/components/ui/MenuRow";
import { Sheet } from "@/components/ui/Sheet";
import { CATEGORIES } from "@/constants/wording/categories";
import { COMMON } from "@/constants/wording/common";
import { useAction } from "@/hooks/use-action";
import { useCheckedText } from "@/hooks/use-checked-text";
import { addCategory, changeCategory } from "@/services/categories";

/** Changes a category, or adds one if none is given. */
export function CategoryEditor({
  category,
  onClose,
}: {
  category?: Category;
  onClose: () => void;
}): ReactNode {
  const typed = useCheckedText(newCategorySchema.shape.name, useState(category?.name ?? ""));
  const [icon, setIcon] = useState(category?.icon ?? "category");
  const [active, setActive] = useState(category?.active ?? true);
  const saving = useAction(
    (http, name: string) =>
      category
        ? changeCategory(http, category.id, { name, icon, active })
        : addCategory(http, { name, icon }),
    onClose,
  );

  function save(): void {
    const name = typed.check();
    if (name) saving.mutate(name);
  }

  return (
    <Sheet
      title={category ? CATEGORIES.edit : CATEGORIES.add}
      onClose={onClose}
      footer={<Button label={COMMON.save} busy={saving.isPending} onPress={save} />}
    >
      <Field
        autoFocus={!category}
        label={CATEGORIES.name}
        limit={TEXT_LIMITS.categoryName}
        {...typed.field}
      />
      <FailureBanner error={saving.error} />
      <ChipGroup label={CATEGORIES.icon}>
        {CATEGORY_ICONS.map((choice) => (
          <IconButton
            key={choice}
            icon={choice}
            label={CATEGORIES.iconName(choice)}
            {...toggleState(choice === icon)}
            {...(choice === icon && { look: "solid", color: "brand" })}
            onPress={() => setIcon(choice)}
          />
        ))}
      </ChipGroup>
      {category && (
        <RowGroup>
          <SwitchRow
            icon="visibility"
            title={CATEGORIES.active}
            detail={CATEGORIES.activeHint}
            value={active}
            onChange={setActive}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
