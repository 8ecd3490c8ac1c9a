import type { Message, Role } from "@townmend/core";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Column } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { RADIUS, SHADOW } from "@/constants/theme";
import { REPORT } from "@/constants/wording/report";
import { themed } from "@/hooks/use-theme";
import { useSession } from "@/stores/session";
import { formatMoment } from "@/utils/dates";

/** The messages of `side` stand on the right. */
export function Thread({ messages, side }: { messages: Message[]; side: Role }): ReactNode {
  const styles = useStyles();
  const userId = useSession(({ identity }) => identity?.userId);
  if (messages.length === 0) return null;
  return (
    <Column role="list" aria-label={REPORT.messages} gap={10}>
      {messages.map(({ id, authorId, authorRole, authorName, body, at }) => {
        const ours = authorRole === side;
        return (
          <Column key={id} role="listitem" gap={3} style={ours ? styles.right : styles.left}>
            <Text variant="caption" color="muted">
              {authorId === userId ? REPORT.you : (authorName ?? REPORT.deletedAccount)} ·{" "}
              {formatMoment(at)}
            </Text>
            <View style={[styles.bubble, ours ? styles.ours : styles.theirs]}>
              <Text selectable color={ours ? "onBrand" : "ink"}>
                {body}
              </Text>
            </View>
          </Column>
        );
      })}
    </Column>
  );
}

const useStyles = themed((colors) => ({
  left: { alignItems: "flex-start" },
  right: { alignItems: "flex-end" },
  bubble: { maxWidth: "85%", paddingHorizontal: 13, paddingVertical: 9, borderRadius: RADIUS.card },
  ours: { backgroundColor: colors.brand, borderBottomRightRadius: 4 },
  theirs: { backgroundColor: colors.surface, borderBottomLeftRadius: 4, boxShadow: SHADOW.card },
}));
