import type { User } from "@townmend/core";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Tag } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { RADIUS, tint } from "@/constants/theme";
import { PROFILE } from "@/constants/wording/profile";
import { themed } from "@/hooks/use-theme";

function initialsOf(name: string): string {
  return name
    .split(/\s+/, 2)
    .map(([first]) => first)
    .join("")
    .toUpperCase();
}

export function Portrait({ user }: { user: User }): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.band} />
      <View aria-hidden style={styles.disc}>
        <Text variant="display" color="onBrand" allowFontScaling={false} style={styles.initials}>
          {initialsOf(user.displayName)}
        </Text>
      </View>
      <Text variant="title" centred>
        {user.displayName}
      </Text>
      <Text variant="small" color="muted" centred>
        {user.email}
      </Text>
      {user.municipality && (
        <Tag color="link" icon="account-balance" text={PROFILE.staffOf(user.municipality.name)} />
      )}
    </Card>
  );
}

const useStyles = themed((colors) => ({
  card: { alignItems: "center", gap: 4, paddingTop: 22 },
  band: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    height: 68,
    backgroundColor: tint(colors.brand, 0.2),
  },
  disc: {
    width: 92,
    height: 92,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    borderWidth: 4,
    borderColor: colors.surface,
    backgroundColor: colors.brand,
  },
  initials: { fontSize: 32, lineHeight: 40 },
}));
