import type { Category } from "@townmend/core";
import { useState, type ReactNode } from "react";
import { CategoryEditor } from "@/components/staff/CategoryEditor";
import { Button } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/Card";
import { InfoRow, MenuRow } from "@/components/ui/MenuRow";
import { Pending } from "@/components/ui/Pending";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { CATEGORIES } from "@/constants/wording/categories";
import { useStaffCategories } from "@/hooks/use-categories";
import { useGo } from "./navigation/routes";

export function CategoriesScreen(): ReactNode {
  const go = useGo();
  const categories = useStaffCategories();
  const [editing, setEditing] = useState<{ category?: Category }>();
  const own = categories.data?.filter(({ municipalityId }) => municipalityId);
  const shared = categories.data?.filter(({ municipalityId }) => !municipalityId);

  return (
    <Screen
      title={CATEGORIES.title}
      onBack={() => go.goBack()}
      footer={<Button icon="add" label={CATEGORIES.add} onPress={() => setEditing({})} />}
    >
      {own && shared ? (
        <>
          <Section title={CATEGORIES.own}>
            {own.length === 0 && <Text color="muted">{CATEGORIES.noneOwn}</Text>}
            <RowGroup>
              {own.map((category) => (
                <MenuRow
                  key={category.id}
                  icon={category.icon}
                  title={category.name}
                  {...(!category.active && { color: "muted", detail: CATEGORIES.deactivated })}
                  onPress={() => setEditing({ category })}
                />
              ))}
            </RowGroup>
          </Section>
          <Section title={CATEGORIES.shared}>
            <RowGroup>
              {shared.map(({ id, icon, name }) => (
                <InfoRow key={id} icon={icon} title={name} />
              ))}
            </RowGroup>
          </Section>
        </>
      ) : (
        <Pending query={categories} />
      )}
      {editing && (
        <CategoryEditor category={editing.category} onClose={() => setEditing(undefined)} />
      )}
    </Screen>
  );
}
