import type { ImageSource } from "expo-image";
import type { ReactNode } from "react";
import { View } from "react-native";
import { RADIUS, SHADOW } from "@/constants/theme";
import { themed, useColors } from "@/hooks/use-theme";
import { toggleState } from "./Chip";
import { Icon } from "./Icon";
import { Column, Row } from "./Layout";
import { Photo } from "./Photo";
import { Tag, type TagProps } from "./Tag";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  thumbnail: ImageSource | undefined;
  title: string;
  place: string;
  note?: string | null;
  when: string;
  /** The first is the status, which also colours the stripe. */
  tags: [TagProps, ...(TagProps | false)[]];
  /** It is the one that is open beside the list. */
  current?: boolean;
  /** Shows a tick box, unless undefined. */
  ticked?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

/** A report in any list: the citizen's, the queue or the portal. */
export function ReportRow({
  thumbnail,
  title,
  place,
  note,
  when,
  tags,
  current,
  ticked,
  onPress,
  onLongPress,
}: Props): ReactNode {
  const styles = useStyles();
  const stripe = useColors()[tags[0].color];
  const shownTags = tags.filter((tag) => tag !== false);
  return (
    <Touchable
      label={[title, when, place, note, ...shownTags.map(({ text }) => text)]
        .filter(Boolean)
        .join(", ")}
      aria-current={current}
      {...toggleState(ticked)}
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.card}
    >
      <View style={[styles.stripe, { backgroundColor: stripe }]} />
      <Row fill gap={12} style={styles.body}>
        {ticked !== undefined && (
          <Icon
            name={ticked ? "check-box" : "check-box-outline-blank"}
            color={ticked ? "link" : "muted"}
          />
        )}
        <Photo source={thumbnail} alt="" style={styles.thumbnail} />
        <Column fill gap={2}>
          <Row spread wrap gap={0}>
            <Text variant="strong" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <Text variant="caption" color="muted">
              {when}
            </Text>
          </Row>
          <Text variant="small" color="muted" numberOfLines={1}>
            {place}
          </Text>
          {note ? (
            <Text variant="small" numberOfLines={1}>
              {note}
            </Text>
          ) : null}
          <Row wrap gap={4} style={styles.tags}>
            {shownTags.map((tag) => (
              <Tag key={tag.text} {...tag} />
            ))}
          </Row>
        </Column>
      </Row>
      {current && <View style={styles.ring} />}
    </Touchable>
  );
}

const useStyles = themed((colors) => ({
  card: {
    flexDirection: "row",
    borderRadius: RADIUS.card,
    overflow: "hidden",
    backgroundColor: colors.surface,
    boxShadow: SHADOW.card,
  },
  stripe: { width: 4 },
  body: { padding: 10, paddingRight: 14 },
  thumbnail: { width: 68, height: 68, borderRadius: 12 },
  title: { marginRight: 8 },
  tags: { marginTop: 2 },
  ring: {
    position: "absolute",
    inset: 0,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.link,
    pointerEvents: "none",
  },
}));
