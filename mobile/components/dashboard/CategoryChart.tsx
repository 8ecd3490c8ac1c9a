import type { Dashboard } from "@townmend/core";
import type { ReactNode } from "react";
import Svg, { Rect } from "react-native-svg";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { counted } from "@/constants/wording/common";
import { useColors } from "@/hooks/use-theme";

interface Props extends Pick<Dashboard, "categories"> {
  onPress: (categoryId: string) => void;
}

export function CategoryChart({ categories, onPress }: Props): ReactNode {
  const { brand } = useColors();
  const most = Math.max(...categories.map(({ count }) => count));
  return (
    <Card style={{ gap: 0 }}>
      {categories.map(({ category, count }) => (
        <Touchable
          key={category.id}
          label={`${category.name}, ${counted(count, "report")}`}
          onPress={() => onPress(category.id)}
          style={{ justifyContent: "center", gap: 3 }}
        >
          <Row spread>
            <Text variant="small">{category.name}</Text>
            <Text variant="label">{count.toLocaleString("en")}</Text>
          </Row>
          <Svg aria-hidden width="100%" height={8}>
            <Rect width={`${(100 * count) / most}%`} height={8} rx={4} fill={brand} />
          </Svg>
        </Touchable>
      ))}
    </Card>
  );
}
