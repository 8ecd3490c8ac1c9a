import type { Category } from "@townmend/core";
import type { ReactNode } from "react";
import { View } from "react-native";
import { toggleState } from "@/components/ui/Chip";
import { IconTile } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS, SHADOW } from "@/constants/theme";
import { themed } from "@/hooks/use-theme";

interface Props {
  categories: Category[];
  selectedId: string | undefined;
  onPick: (category: Category) => void;
}

export function CategoryGrid({ categories, selectedId, onPick }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {categories.map((category) => (
        <Touchable
          key={category.id}
          label={category.name}
          {...toggleState(category.id === selectedId)}
          onPress={() => onPick(category)}
          style={[styles.card, category.id === selectedId && styles.selected]}
        >
          <IconTile name={category.icon} size={44} />
          <Text variant="label" centred>
            {category.name}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themed((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", rowGap: 10 },
  card: {
    width: "48.5%",
    alignItems: "center",
    gap: 6,
    paddingVertical: 10,
    paddingHorizontal: 6,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.card,
  },
  selected: { borderColor: colors.link },
}));
